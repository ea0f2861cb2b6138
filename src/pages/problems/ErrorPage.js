import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RecoveryActions } from '../../actions';
import { useTask } from '../../hooks';
import { selectDraft, selectIsLocked } from '../../selectors';
import {
  ActionButton,
  AppText,
  DialogHost,
  EmptyState,
  Notices,
  PageFrame,
  ScrollBody,
  SectionCard,
} from '../../widgets';
import { LockPage } from '../access';
import { MakeBackupRow } from '../backup';
import { SupportRow } from '../more/SupportRow';

const WaysOn = ({ onRetry }) => {
  const { t } = useTranslation('problems');
  const task = useTask();
  const hasDraft = !!useSelector(selectDraft);

  const goHome = async () => {
    if ((await task.run(RecoveryActions.clearCauses())).isDone) onRetry();
  };

  return (
    <PageFrame title={t('common:appName')}>
      <ScrollBody>
        <EmptyState icon="alert-circle-outline" title={t('page.title')} message={t('page.message')}>
          {hasDraft && <AppText isCentered>{t('page.draft')}</AppText>}
          <ActionButton
            variant="filled"
            title={t(hasDraft ? 'page.discard' : 'page.home')}
            onPress={goHome}
          />
          {hasDraft && <ActionButton title={t('common:tryAgain')} onPress={onRetry} />}
        </EmptyState>
        <SectionCard title={t('page.keepsHappening')}>
          <MakeBackupRow />
          <SupportRow />
        </SectionCard>
      </ScrollBody>
    </PageFrame>
  );
};

WaysOn.propTypes = { onRetry: PropTypes.func.isRequired };

/**
 * Replaces the whole app after a page failed to render. It offers a backup, so the lock applies.
 */
export const ErrorPage = ({ onRetry }) => {
  const isLocked = useSelector(selectIsLocked);
  if (isLocked) return <LockPage />;
  return (
    <DialogHost>
      <Notices>
        <WaysOn onRetry={onRetry} />
      </Notices>
    </DialogHost>
  );
};

ErrorPage.propTypes = { onRetry: PropTypes.func.isRequired };
