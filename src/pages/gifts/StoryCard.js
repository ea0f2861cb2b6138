import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSelector } from 'react-redux';

import { scalable, SPACE, themedStyles } from '../../globalStyles';
import { formatDate } from '../../localization';
import {
  coverOf,
  describeGift,
  describeOrigin,
  describeReturn,
  remadeIntoOf,
  yearInSentenceOf,
} from '../../records';
import { selectPeople, selectTable, selectWear } from '../../selectors';
import { foldText } from '../../utilities';
import { AppText, Photo, Touchable } from '../../widgets';
import { ROUTES } from '../routes';
import { listCardStyle, tagOf } from '../shared';

// With larger text the words go below the photo.
const NARROWEST_WORDS = 140;

/** A piece on a person's page: its photo, how it came or went, its story, and where it is now. */
export const StoryCard = memo(({ gift, personKey, showsMessage }) => {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { piece, side } = gift;
  const lastWorn = useSelector(state => selectWear(state).get(piece.id)?.lastWorn);
  const recipientKey = piece.status === 'given' && foldText(piece.givenTo ?? '');
  // This is the name of whoever has it now, or of the piece that it became.
  const nextName = useSelector(state =>
    recipientKey
      ? selectPeople(state).get(recipientKey)?.name
      : remadeIntoOf(piece, selectTable('jewelry')(state))?.name
  );
  const photoName = coverOf(piece);

  const describeFate = () => {
    if (side === 'given') return showsMessage && piece.givenNote;
    if (!nextName) return tagOf(piece);
    if (!recipientKey) return t('remadeInto', { name: nextName });
    if (recipientKey === personKey) return describeReturn({ piece, isGivenBack: true });
    const year = yearInSentenceOf(piece.givenDate);
    return t(year ? 'givenOn.namedInYear' : 'givenOn.named', { name: nextName, year });
  };
  const detail =
    side === 'meant'
      ? describeOrigin(piece)
      : describeGift(gift, { grouping: 'person', personKey });
  const worn = side === 'received' && lastWorn && t('lastWorn', { date: formatDate(lastWorn) });

  return (
    <Touchable
      style={styles.card}
      onPress={() => navigation.navigate(ROUTES.piece, { id: piece.id })}
    >
      {!!photoName && <Photo name={photoName} style={styles.photo} />}
      <View style={[styles.words, { flexBasis: scalable(NARROWEST_WORDS * fontScale) }]}>
        <AppText variant="heading" lines={3}>
          {piece.name}
        </AppText>
        {!!detail && (
          <AppText variant="small" tone="quiet">
            {detail}
          </AppText>
        )}
        {!!piece.story && (
          <AppText variant="control" lines={4} style={styles.story}>
            {t('quoted', { story: piece.story.replace(/\s+/g, ' ') })}
          </AppText>
        )}
        {[describeFate(), worn].filter(Boolean).map(line => (
          <AppText key={line} variant="small">
            {line}
          </AppText>
        ))}
      </View>
    </Touchable>
  );
});

StoryCard.propTypes = {
  gift: PropTypes.object.isRequired,
  personKey: PropTypes.string.isRequired,
  showsMessage: PropTypes.bool,
};

const useStyles = themedStyles(colors => ({
  card: listCardStyle(colors),
  // Square however long the story, so that the piece is never cut to a sliver.
  photo: {
    flexGrow: 1,
    flexBasis: '37%',
    aspectRatio: 1,
    alignSelf: 'flex-start',
    margin: SPACE.small,
  },
  words: { flexGrow: 1000, flexShrink: 1, gap: 2, padding: SPACE.medium },
  story: { marginVertical: 3 },
}));
