import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';

import { PhotoQueueActions } from '../../actions';
import { SPACE, themedStyles } from '../../globalStyles';
import { useTask } from '../../hooks';
import { selectPhotoQueue } from '../../selectors';
import { groupInto } from '../../utilities';
import { AppText, Glyph, IconAction } from '../../widgets';

/** Names the pictures that were skipped, and why, until the user dismisses it. */
export const UnreadableNote = () => {
  const { t } = useTranslation('photoQueue');
  const styles = useStyles();
  const { run } = useTask();
  const unreadable = useSelector(state => selectPhotoQueue(state).unreadable);
  if (unreadable.length === 0) return null;

  const nameOf = ({ originalName, typedName }) =>
    `${originalName || t('unreadable.unnamed')}${typedName ? ` (${typedName})` : ''}`;

  return (
    <View role="status" style={styles.note}>
      <Glyph name="alert-circle-outline" tone="bad" />
      <ScrollView tabIndex={0} style={styles.words}>
        {[...groupInto(unreadable, ({ problem }) => problem)].map(([problem, pictures]) => (
          <AppText key={problem} variant="small">
            {t(problem.replace('device:', 'unreadable.'), {
              count: pictures.length,
              names: pictures.map(nameOf).join(', '),
            })}
          </AppText>
        ))}
      </ScrollView>
      <IconAction
        icon="close"
        label={t('unreadable.dismiss')}
        onPress={() => run(PhotoQueueActions.dismissUnreadable())}
      />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    paddingLeft: SPACE.large,
    paddingRight: SPACE.medium,
    paddingVertical: SPACE.small,
    backgroundColor: colors.panel,
  },
  words: { flex: 1, maxHeight: 80 },
}));
