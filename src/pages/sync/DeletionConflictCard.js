import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ConflictActions } from '../../actions';
import { useEditGuard, useTask } from '../../hooks';
import { formatInstant } from '../../localization';
import { TOMBSTONE_DAYS } from '../../records';
import { selectShowContext } from '../../selectors';
import { ActionButton, AppText, ButtonRow, SectionCard, useDialogs } from '../../widgets';
import { describeDeletionConflict } from './describeConflict';

/** Asks about a record that one device deleted, or marked as bought, while another was editing it. */
export const DeletionConflictCard = ({ conflict }) => {
  const { t } = useTranslation('sync', { keyPrefix: 'conflicts.deletion' });
  const { confirm } = useDialogs();
  const { run } = useTask();
  const guard = useEditGuard();
  const { find } = useSelector(selectShowContext);
  const { title: name, kind, fate, fields } = describeDeletionConflict(conflict, find);

  const bringBack = () =>
    run(ConflictActions.restore([conflict]), { notice: t('broughtBack', { name }) });
  const leave = async () => {
    const question = {
      title: t(`${fate}.question`, { name }),
      message: t(`${fate}.warning`, { count: TOMBSTONE_DAYS }),
      confirmLabel: t(`${fate}.leave`),
    };
    if (fate !== 'back' && !(await confirm(question))) return;
    run(ConflictActions.dismiss([conflict]));
  };

  return (
    <SectionCard isPadded title={name}>
      <AppText variant="control">{kind}</AppText>
      <AppText>{t(`${fate}.story`)}</AppText>
      <AppText variant="small" tone="quiet">
        {t(fields ? 'changedFields' : 'changed', {
          fields,
          time: formatInstant(conflict.stamp[0]),
        })}
      </AppText>
      <ButtonRow>
        <ActionButton title={t(`${fate}.leave`)} accessibilityHint={name} onPress={leave} />
        {fate !== 'back' && (
          <ActionButton
            title={t('bringBack')}
            accessibilityHint={name}
            onPress={guard(bringBack)}
          />
        )}
      </ButtonRow>
    </SectionCard>
  );
};

DeletionConflictCard.propTypes = { conflict: PropTypes.object.isRequired };
