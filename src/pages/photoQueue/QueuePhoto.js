import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PhotoQueueActions } from '../../actions';
import { CORNER_RADIUS, SPACE, themedStyles } from '../../globalStyles';
import { useTask } from '../../hooks';
import { AppText, Glyph, Photo, Touchable } from '../../widgets';

/** The current photo, as tall as the page allows. It is stored ahead of the others in the queue. */
export const QueuePhoto = ({ photo: { fileName, isReady }, onCrop }) => {
  const { t } = useTranslation('device');
  const styles = useStyles();
  const { run } = useTask();
  useEffect(() => {
    run(PhotoQueueActions.prepare(fileName), { mayOverlap: true });
  }, [fileName, run]);

  return (
    <View style={styles.frame}>
      <Photo isFull name={isReady ? fileName : undefined} icon="timer-sand" style={styles.photo} />
      {onCrop && (
        <Touchable onPress={onCrop} style={styles.target}>
          <View style={styles.crop}>
            <Glyph name="crop" size={18} tone="onStrong" />
            <AppText variant="small" tone="onStrong">
              {t('crop.title')}
            </AppText>
          </View>
        </Touchable>
      )}
    </View>
  );
};

QueuePhoto.propTypes = { photo: PropTypes.object.isRequired, onCrop: PropTypes.func };

const useStyles = themedStyles(colors => ({
  frame: { flexGrow: 1, minHeight: 150 },
  photo: { position: 'absolute', inset: 0, borderRadius: 0 },
  target: { position: 'absolute', right: 0, bottom: 0, padding: SPACE.medium },
  crop: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.strong,
  },
}));
