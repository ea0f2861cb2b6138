import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSelector } from 'react-redux';

import { PhotoQueueActions } from '../../actions';
import { SPACE, themedStyles } from '../../globalStyles';
import { useTask } from '../../hooks';
import { selectPhotoQueue } from '../../selectors';
import { groupInto } from '../../utilities';
import { AppText, Glyph, IconAction, useAnnouncement } from '../../widgets';

/** Names the pictures that were skipped, and why, until the user dismisses it. */
export const UnreadableNote = () => {
  const { t } = useTranslation('photoQueue');
  const styles = useStyles();
  const { run } = useTask();
  const unreadable = useSelector(state => selectPhotoQueue(state).unreadable);

  const nameOf = ({ originalName, typedName }) =>
    `${originalName || t('unreadable.unnamed')}${typedName ? ` (${typedName})` : ''}`;
  const sentences = [...groupInto(unreadable, ({ problem }) => problem)].map(
    ([problem, pictures]) =>
      t(problem.replace('device:', 'unreadable.'), {
        count: pictures.length,
        names: pictures.map(nameOf).join(', '),
      })
  );
  useAnnouncement(sentences.join(' '));
  if (sentences.length === 0) return null;

  return (
    <View role="status" style={styles.note}>
      <Glyph name="alert-circle-outline" tone="bad" />
      <ScrollView tabIndex={0} style={styles.words}>
        {sentences.map(sentence => (
          <AppText key={sentence} variant="small">
            {sentence}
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
