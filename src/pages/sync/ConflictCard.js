import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SyncActions } from '../../actions';
import { SPACE } from '../../globalStyles';
import { useEditGuard, useFeedback } from '../../hooks';
import { formatInstant } from '../../localization';
import { isSameValue } from '../../utilities';
import { ActionButton, AppText, ButtonRow, SectionCard, useDialogs } from '../../widgets';
import { describeConflict } from './describeConflict';
import { Difference } from './Difference';

/** Both buttons ask first, because each gives up one of the two versions on every device. */
export const ConflictCard = ({ conflict }) => {
  const { t } = useTranslation('sync');
  const { confirm } = useDialogs();
  const { attempt } = useFeedback();
  const guard = useEditGuard();
  const { title, kind, differences } = useSelector(
    state => describeConflict(state, conflict),
    isSameValue
  );

  const settle = async (way, action) => {
    const say = key => t(`conflicts.${way}.${key}`, { name: title });
    const question = { title: say('question'), message: say('warning'), confirmLabel: say('verb') };
    if (await confirm(question)) attempt(action(conflict), say('done'));
  };

  return (
    <View style={styles.margins}>
      <SectionCard isPadded title={title}>
        <AppText variant="small" tone="quiet">
          {t('conflicts.savedAt', { kind, time: formatInstant(conflict.record.updatedAt) })}
        </AppText>
        {differences.map(difference => (
          <Difference key={difference.label} {...difference} />
        ))}
        {differences.length === 0 && <AppText>{t('conflicts.same')}</AppText>}
        <ButtonRow>
          <ActionButton
            title={t('conflicts.dismiss.verb')}
            onPress={() => settle('dismiss', SyncActions.dismissConflict)}
          />
          <ActionButton
            title={t('conflicts.restore.verb')}
            onPress={guard(() => settle('restore', SyncActions.restoreConflict))}
          />
        </ButtonRow>
      </SectionCard>
    </View>
  );
};

ConflictCard.propTypes = { conflict: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  margins: { paddingHorizontal: SPACE.large, paddingBottom: SPACE.medium },
});
