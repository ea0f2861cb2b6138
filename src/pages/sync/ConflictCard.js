import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConflictActions } from '../../actions';
import { SPACE } from '../../globalStyles';
import { useEditGuard, useShowContext, useTask } from '../../hooks';
import { formatInstant } from '../../localization';
import { isImportedCopy } from '../../records';
import { ActionButton, AppText, ButtonRow, Photo, SectionCard, useDialogs } from '../../widgets';
import { describeConflict } from './describeConflict';

const PHOTO_SIDE = 72;

const Side = ({ caption, text, photoName }) => (
  <View style={styles.side}>
    <AppText variant="small" tone="quiet">
      {caption}
    </AppText>
    {!!photoName && <Photo name={photoName} side={PHOTO_SIDE} />}
    {!!text && <AppText selectable>{text}</AppText>}
  </View>
);

Side.propTypes = {
  caption: PropTypes.string.isRequired,
  text: PropTypes.string,
  photoName: PropTypes.string,
};

/** One field's two values. Restore has Undo; Dismiss has none, and so asks first. */
export const ConflictCard = ({ conflict }) => {
  const { t } = useTranslation('sync', { keyPrefix: 'conflicts' });
  const { confirm } = useDialogs();
  const { run } = useTask();
  const guard = useEditGuard();
  const context = useShowContext();
  const described = describeConflict(conflict, context);
  const { title: name, kind, field, row, sides, isSame, isRowRemoved } = described;
  const isImported = isImportedCopy(conflict);

  const restore = () =>
    run(ConflictActions.restore([conflict]), { notice: t('restore.done', { name }) });
  const dismiss = async () => {
    const question = {
      title: t('dismiss.question', { name }),
      message: t('dismiss.warning'),
      confirmLabel: t('dismiss.verb'),
    };
    if (!isSame && !(await confirm(question))) return;
    run(ConflictActions.dismiss([conflict]), { notice: t('dismiss.done', { name }) });
  };

  return (
    <SectionCard isPadded title={name}>
      <AppText variant="control">{t('subject', { kind, field })}</AppText>
      {!!row?.photoName && <Photo name={row.photoName} side={PHOTO_SIDE} />}
      {!!row?.text && !row.photoName && (
        <AppText variant="small" tone="quiet">
          {row.text}
        </AppText>
      )}
      {isSame && <AppText>{t('same')}</AppText>}
      {sides && !isSame && (
        <View style={styles.sides}>
          <Side caption={t('now')} {...sides[0]} />
          <Side caption={t(isImported ? 'imported.copy' : 'copy')} {...sides[1]} />
        </View>
      )}
      <AppText variant="small" tone="quiet">
        {t(isImported ? 'imported.savedAt' : 'savedAt', { time: formatInstant(conflict.stamp[0]) })}
      </AppText>
      <ButtonRow>
        <ActionButton title={t('dismiss.verb')} accessibilityHint={name} onPress={dismiss} />
        {!isSame && !isRowRemoved && (
          <ActionButton
            title={t('restore.verb')}
            accessibilityHint={name}
            onPress={guard(restore)}
          />
        )}
      </ButtonRow>
    </SectionCard>
  );
};

ConflictCard.propTypes = { conflict: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: SPACE.medium },
  side: { flex: 1, gap: SPACE.small / 2 },
});
