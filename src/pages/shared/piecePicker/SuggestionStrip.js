import PropTypes from 'prop-types';
import { memo, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'react-redux';

import { CORNER_RADIUS, scalable, SPACE, themedStyles, TOUCH_SIZE } from '../../../globalStyles';
import { translate } from '../../../localization';
import { selectPiecesThatGoWith, selectRecord } from '../../../selectors';
import { joinParts } from '../../../utilities';
import { AppText, CheckBadge, checkboxRole, Photo, Touchable } from '../../../widgets';
import { pictureOf, tagOf } from '../pieces/pieceDisplay';

// The strip's height is fixed, so its two lines of text can grow only a little.
const TEXT_PROPS = { variant: 'small', lines: 1, maxFontSizeMultiplier: 1.25 };

const Suggestion = memo(({ piece, reason, isChecked, onPress }) => {
  const styles = useStyles();
  const caption = joinParts(tagOf(piece), translate(`looks:picker.${reason}`));
  return (
    <Touchable
      {...checkboxRole(isChecked)}
      label={translate('looks:picker.suggested', { name: piece.name, caption })}
      onPress={() => onPress(piece.id)}
      style={[styles.suggestion, isChecked && styles.checked]}
    >
      <Photo {...pictureOf(piece)} side={TOUCH_SIZE - 2} />
      <View style={styles.words}>
        <AppText {...TEXT_PROPS}>{piece.name}</AppText>
        <AppText {...TEXT_PROPS} tone="quiet">
          {caption}
        </AppText>
      </View>
      {isChecked && <CheckBadge style={styles.check} />}
    </Touchable>
  );
});

Suggestion.propTypes = {
  piece: PropTypes.object.isRequired,
  reason: PropTypes.string.isRequired,
  isChecked: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};

/**
 * The reason for each suggested id, and a `round` that counts the times that they were replaced. A
 * tick in the strip only adds to its end, so that nothing moves under the user's finger.
 */
const useSuggestions = (selected, tappedId) => {
  const store = useStore();
  const suggest = () => selectPiecesThatGoWith(store.getState(), selected);
  const [shown, setShown] = useState(() => ({ selected, reasons: suggest(), round: 0 }));
  if (shown.selected === selected) return shown;

  const isOwnTick = selected.has(tappedId) !== shown.selected.has(tappedId);
  const next = isOwnTick
    ? { selected, reasons: new Map([...shown.reasons, ...suggest()]), round: shown.round }
    : { selected, reasons: suggest(), round: shown.round + 1 };
  setShown(next);
  return next;
};

const Suggestions = memo(({ selected, onToggle }) => {
  const { t } = useTranslation('looks');
  const styles = useStyles();
  const store = useStore();
  const [tappedId, setTappedId] = useState();
  const { reasons, round } = useSuggestions(selected, tappedId);
  const onPress = useCallback(
    id => {
      setTappedId(id);
      onToggle(id);
    },
    [onToggle]
  );

  if (reasons.size === 0) {
    return (
      <View style={[styles.strip, styles.hint]}>
        <AppText {...TEXT_PROPS} lines={2} tone="quiet" isCentered>
          {t('picker.goesWithHint')}
        </AppText>
      </View>
    );
  }
  return (
    <ScrollView
      key={round}
      horizontal
      role="group"
      aria-label={t('picker.goesWith')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.line}
    >
      {[...reasons].map(([id, reason]) => (
        <Suggestion
          key={id}
          piece={selectRecord(store.getState(), 'jewelry', id)}
          isChecked={selected.has(id)}
          {...{ reason, onPress }}
        />
      ))}
    </ScrollView>
  );
});

Suggestions.propTypes = {
  selected: PropTypes.instanceOf(Set).isRequired,
  onToggle: PropTypes.func.isRequired,
};

/**
 * The pieces that go with those `selected`, in a line whose height never changes. It is drawn just
 * after the tick that changes it.
 */
export const SuggestionStrip = ({ selected, onToggle }) => (
  <Suggestions selected={useDeferredValue(selected)} onToggle={onToggle} />
);

SuggestionStrip.propTypes = Suggestions.propTypes;

const useStyles = themedStyles(colors => ({
  strip: { height: scalable(TOUCH_SIZE), flexGrow: 0, marginHorizontal: -SPACE.large },
  line: { gap: SPACE.small, paddingHorizontal: SPACE.large },
  hint: { justifyContent: 'center', paddingHorizontal: SPACE.large },
  suggestion: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  words: { maxWidth: scalable(130), paddingHorizontal: SPACE.medium },
  check: { top: 2, left: 2 },
}));
