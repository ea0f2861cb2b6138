import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DatedNoteActions } from '../../../actions';
import { useFormDraft } from '../../../hooks';
import { DATED_NOTE_FIELDS } from '../../../records';
import { selectToday } from '../../../selectors';
import { FormFields, FormPage, GonePage } from '../../shared';
import { FormSubject } from './FormSubject';
import { usePieces } from './usePieces';

const LAYOUT = DATED_NOTE_FIELDS.map(({ key }) => [key]);

/** Adds a dated note to the piece `id`, or edits its `note`. */
export const DatedNoteFormPage = () => {
  const { t } = useTranslation('piece');
  const { id, note } = useRoute().params;
  const pieces = usePieces([id]);
  const today = useSelector(selectToday);
  const form = useFormDraft(DATED_NOTE_FIELDS, note ?? { noteDate: today });
  if (pieces.length === 0) return <GonePage title={t('unknownPiece')} />;
  return (
    <FormPage
      title={t('datedNote')}
      form={form}
      save={input =>
        note ? DatedNoteActions.edit(id, note, input) : DatedNoteActions.add(id, input)
      }
      savedMessage={t(note ? 'form.saved' : 'history.added', { name: pieces[0].name, count: 1 })}
    >
      <FormSubject pieces={pieces} />
      <FormFields form={form} layout={LAYOUT} />
    </FormPage>
  );
};
