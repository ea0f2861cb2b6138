import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { describeError } from '../localization';
import { UserError } from '../utilities';
import { ActionButton, EmptyState, PageFrame, ScrollBody } from '../widgets';

/** Says why the collection did not open. It offers no way to wipe or replace it. */
export const StartupProblemPage = ({ error, onRetry }) => {
  const { t } = useTranslation();
  const message =
    error instanceof UserError
      ? describeError(error)
      : t('database.unreadable', { cause: error.message });
  return (
    <PageFrame title={t('appName')}>
      <ScrollBody>
        <EmptyState icon="database-alert-outline" title={t('database.notOpened')} message={message}>
          <ActionButton variant="filled" title={t('tryAgain')} onPress={onRetry} />
        </EmptyState>
      </ScrollBody>
    </PageFrame>
  );
};

StartupProblemPage.propTypes = {
  error: PropTypes.object.isRequired,
  onRetry: PropTypes.func.isRequired,
};
