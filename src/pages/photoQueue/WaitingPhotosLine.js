import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { CORNER_RADIUS, SPACE, themedStyles } from '../../globalStyles';
import { selectWaitingPhotos } from '../../selectors';
import { MenuRow } from '../../widgets';
import { useAddFromPhotos } from './useAddFromPhotos';

/** The link to the photo queue, shown only while photos wait in it. */
export const WaitingPhotosLine = () => {
  const { t } = useTranslation('photoQueue');
  const styles = useStyles();
  const { start } = useAddFromPhotos();
  const count = useSelector(state => selectWaitingPhotos(state).length);
  if (count === 0) return null;
  return (
    <View style={styles.line}>
      <MenuRow
        isBare
        icon="image-multiple-outline"
        title={t('waiting', { count })}
        endIcon="chevron-right"
        onPress={start}
      />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  line: { marginBottom: SPACE.small, borderRadius: CORNER_RADIUS, backgroundColor: colors.panel },
}));
