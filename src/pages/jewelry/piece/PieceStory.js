import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton, AppText } from '../../../widgets';

const FOLDED_LINES = 3;
// A story of this length takes about five lines on a phone, so folding it always hides some.
const LONG_STORY = 200;

/** The story in quotation marks. A long one is folded, so that the actions stay in sight. */
export const PieceStory = ({ story }) => {
  const { t } = useTranslation('piece');
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isLong = story.length > LONG_STORY || story.split('\n').length > FOLDED_LINES + 1;
  return (
    <View>
      <AppText selectable variant="name" lines={isLong && !isUnfolded ? FOLDED_LINES : undefined}>
        {t('quoted', { text: story })}
      </AppText>
      {isLong && (
        <ActionButton
          isFlush
          variant="plain"
          title={t(isUnfolded ? 'story.fold' : 'story.unfold')}
          style={styles.toggle}
          onPress={() => setIsUnfolded(!isUnfolded)}
        />
      )}
    </View>
  );
};

PieceStory.propTypes = { story: PropTypes.string.isRequired };

const styles = StyleSheet.create({ toggle: { alignSelf: 'flex-start', marginVertical: -8 } });
