import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { KeepsakeActions } from '../../actions';
import { useResumedDraft, useStoredDraft } from '../../hooks';
import { coverLayoutOf, keepsakeCoverOf } from '../../records';
import { selectAlbum, selectToday } from '../../selectors';
import { AppText, EmptyState, ScrollBody, SectionCard, SwitchRow, TextField } from '../../widgets';
import { Page, useLeaveGuard, usePrinting } from '../shared';
import { CoverPreview } from './CoverPreview';

const MOST_IN_TITLE = 200;
const MOST_IN_DEDICATION = 1000;
const PRIVATE_DETAILS = { album: ['locations', 'meantFor'], meantFor: ['locations'] };

/**
 * Lets the user word the cover of a keepsake, or the heading of who gets what, and print it. The
 * words are kept as a draft, and the private details start switched off every time.
 */
export const KeepsakePage = () => {
  const { t } = useTranslation('keepsake');
  const dispatch = useDispatch();
  const { source } = useRoute().params;
  const album = useSelector(state => selectAlbum(state, source));
  const today = useSelector(selectToday);
  const resumed = useResumedDraft();
  const [words, setWords] = useState({ title: album.title, dedication: '', ...resumed?.values });
  const [includes, setIncludes] = useState({});
  const { footer, isBusy, isDelivered } = usePrinting((output, task) =>
    KeepsakeActions.make({ source, ...words, includes, output }, task)
  );
  const isWorded = !!words.dedication.trim() || words.title !== album.title;
  const draft = useStoredDraft({ values: words }, isWorded);
  useLeaveGuard(isWorded && !isDelivered, { onLeave: draft.close });
  const kind = album.isMeantForList ? 'meantFor' : 'album';
  const refusal = dispatch(KeepsakeActions.refusalOf(source));

  if (refusal) {
    const reason = t(refusal.key, refusal.params);
    const texts =
      album.gifts.length > 0 ? { title: t('tooMany'), message: reason } : { title: reason };
    return (
      <Page title={t(`title.${kind}`)}>
        <EmptyState icon="book-open-page-variant-outline" {...texts} />
      </Page>
    );
  }

  const cover = kind === 'album' && keepsakeCoverOf(album, { ...words, includes, today });
  const isOverleaf =
    cover.dedication && !coverLayoutOf(cover, cover.photoNames.length).hasDedication;
  const inputFor = key => ({
    value: words[key],
    readOnly: isBusy,
    onChange: text => setWords(current => ({ ...current, [key]: text })),
  });

  return (
    <Page title={t(`title.${kind}`)} footer={footer}>
      <ScrollBody>
        {cover && <CoverPreview cover={cover} />}
        <AppText variant="small" tone="quiet">
          {t(`holds.${kind}`)}
        </AppText>
        <TextField label={t('coverTitle')} maxLength={MOST_IN_TITLE} {...inputFor('title')} />
        <TextField
          multiline
          label={t('dedication')}
          placeholder={t('dedicationHint')}
          hint={isOverleaf ? t('dedicationOverleaf') : undefined}
          maxLength={MOST_IN_DEDICATION}
          {...inputFor('dedication')}
        />
        <SectionCard title={t('alsoPrint')}>
          {PRIVATE_DETAILS[kind].map(key => (
            <SwitchRow
              key={key}
              title={t(`includes.${key}`)}
              isOn={!!includes[key]}
              isDisabled={isBusy}
              onChange={isOn => setIncludes({ ...includes, [key]: isOn })}
            />
          ))}
        </SectionCard>
      </ScrollBody>
    </Page>
  );
};
