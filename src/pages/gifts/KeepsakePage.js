import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { KeepsakeActions } from '../../actions';
import { SPACE, themedStyles } from '../../globalStyles';
import { coverOf, yearSpanOf } from '../../records';
import { selectAlbum } from '../../selectors';
import { joinParts } from '../../utilities';
import { AppText, EmptyState, Photo, ScrollBody, TextField } from '../../widgets';
import { Page, useLeaveGuard, usePrinting } from '../shared';

const MOST_PREVIEWED = 3;
// The longest texts that fit on the cover.
const MOST_IN_TITLE = 200;
const MOST_IN_DEDICATION = 300;

/** Lets the user word the cover of a keepsake, or the heading of a list of wishes, and print it. */
export const KeepsakePage = () => {
  const { t } = useTranslation('keepsake');
  const styles = useStyles();
  const dispatch = useDispatch();
  const { source } = useRoute().params;
  const album = useSelector(state => selectAlbum(state, source));
  const [title, setTitle] = useState(album.title);
  const [dedication, setDedication] = useState('');
  const { footer, isBusy, isDelivered } = usePrinting((output, task) =>
    KeepsakeActions.make({ source, title, dedication, output }, task)
  );
  useLeaveGuard(!isDelivered && (!!dedication.trim() || title !== album.title));
  const { gifts } = album;
  const kind = album.isWishList ? 'wishes' : 'album';
  const refusal = dispatch(KeepsakeActions.refusalOf(source));

  if (refusal) {
    const reason = t(refusal.key, refusal.params);
    const words = gifts.length > 0 ? { title: t('tooMany'), message: reason } : { title: reason };
    return (
      <Page title={t(`title.${kind}`)}>
        <EmptyState icon="book-open-page-variant-outline" {...words} />
      </Page>
    );
  }

  const pictured = gifts.filter(gift => coverOf(gift.piece)).slice(0, MOST_PREVIEWED);
  return (
    <Page title={t(`title.${kind}`)} footer={footer}>
      <ScrollBody>
        <View style={styles.cover}>
          <View style={styles.photos}>
            {pictured.map(gift => (
              <Photo key={gift.id} name={coverOf(gift.piece)} side={74} style={styles.photo} />
            ))}
          </View>
          <AppText variant="figure" isCentered>
            {title.trim() || album.title}
          </AppText>
          <AppText tone="accent" isCentered>
            {joinParts(t('common:pieces', { count: gifts.length }), yearSpanOf(gifts))}
          </AppText>
        </View>
        <AppText tone="quiet">{t(`holds.${kind}`)}</AppText>
        <TextField
          label={t('coverTitle')}
          value={title}
          maxLength={MOST_IN_TITLE}
          readOnly={isBusy}
          onChange={setTitle}
        />
        <TextField
          multiline
          label={t('dedication')}
          placeholder={t('dedicationHint')}
          value={dedication}
          maxLength={MOST_IN_DEDICATION}
          readOnly={isBusy}
          onChange={setDedication}
        />
      </ScrollBody>
    </Page>
  );
};

const useStyles = themedStyles(colors => ({
  cover: {
    gap: SPACE.small,
    padding: SPACE.large,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  photos: { flexDirection: 'row', justifyContent: 'center', gap: SPACE.small },
  photo: { marginBottom: SPACE.medium, borderRadius: 0 },
}));
