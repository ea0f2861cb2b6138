import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE, TOUCH_SIZE } from '../../globalStyles';
import { AppText, Photo } from '../../widgets';

const SIDE = PropTypes.shape({ text: PropTypes.string, photoNames: PropTypes.array });

const Side = ({ caption, side: { text, photoNames } }) => {
  const { t } = useTranslation('sync');
  return (
    <View style={styles.side}>
      <AppText variant="small" tone="quiet">
        {caption}
      </AppText>
      {photoNames.length > 0 && (
        <View
          accessible
          role="img"
          aria-label={t('conflicts.photos', { count: photoNames.length })}
          style={styles.photos}
        >
          {photoNames.map(name => (
            <Photo key={name} name={name} side={TOUCH_SIZE} />
          ))}
        </View>
      )}
      {!!text && <AppText selectable>{text}</AppText>}
    </View>
  );
};

Side.propTypes = { caption: PropTypes.string.isRequired, side: SIDE.isRequired };

/** One field as it is now, beside the same field in the conflict copy. */
export const Difference = ({ label, now, copy }) => {
  const { t } = useTranslation('sync');
  return (
    <View>
      <AppText variant="control">{label}</AppText>
      {now && (
        <View style={styles.sides}>
          <Side caption={t('conflicts.now')} side={now} />
          <Side caption={t('conflicts.copy')} side={copy} />
        </View>
      )}
    </View>
  );
};

Difference.propTypes = { label: PropTypes.string.isRequired, now: SIDE, copy: SIDE };

const styles = StyleSheet.create({
  sides: { flexDirection: 'row', gap: SPACE.medium },
  side: { flex: 1 },
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.small },
});
