import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { describeError } from '../../localization';
import { isOutOfSpace, UserError } from '../../utilities';
import { ActionButton, AppText, EmptyState, PageFrame, ScrollBody } from '../../widgets';

/** Says why the collection did not open. Where the file may be at fault, it can be set aside. */
export const StartupProblemPage = ({ error, onRetry, onGiveUp }) => {
  const { t } = useTranslation('problems');
  const isExplained = error instanceof UserError || isOutOfSpace(error);
  const message = isExplained
    ? describeError(error)
    : t('startup.unreadable', { cause: error.message });
  return (
    <PageFrame title={t('common:appName')}>
      <ScrollBody>
        <EmptyState icon="database-alert-outline" title={t('startup.title')} message={message}>
          <ActionButton variant="filled" title={t('common:tryAgain')} onPress={onRetry} />
          {!isExplained && onGiveUp && (
            <>
              <ActionButton title={t('backup:restoreBackup')} onPress={onGiveUp} />
              <AppText variant="small" tone="quiet" isCentered>
                {t('startup.restoreHint')}
              </AppText>
            </>
          )}
        </EmptyState>
      </ScrollBody>
    </PageFrame>
  );
};

StartupProblemPage.propTypes = {
  error: PropTypes.object.isRequired,
  onRetry: PropTypes.func.isRequired,
  onGiveUp: PropTypes.func,
};
