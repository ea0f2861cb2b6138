import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { JewelryActions } from '../../../actions';
import { useFormDraft, useRecord } from '../../../hooks';
import { currentLocale } from '../../../localization';
import { linkRemake, PIECE_FORM_FIELDS, remakeOf } from '../../../records';
import { selectToday } from '../../../selectors';
import { tidyLine } from '../../../utilities';
import { ROUTES } from '../../routes';
import { FormFields, FormPage, PhotosField } from '../../shared';
import { FormSubject } from './FormSubject';
import { hasMoreDetails, hasProblemInMoreDetails } from './MoreDetails';
import { BASICS_LAYOUT, PieceSections } from './PieceSections';
import { useConfirmHistory } from './useConfirmHistory';
import { usePieces } from './usePieces';
import { proposedCategoryOf, useProposedCategory } from './useProposedCategory';

const MADE_LAYOUT = [['madeDate']];

const newPieceFrom = (state, prefill, originals) => ({
  ...(originals.length > 0 ? remakeOf(originals, selectToday(state)) : prefill),
  categoryId: prefill?.categoryId ?? proposedCategoryOf(state, prefill?.name),
});

/**
 * Edits the piece `id`, or adds one, from `prefill` if given. Saving a new one fulfils the wish
 * `wishId`, marks the pieces `remakeIds` as remade into it, or opens it if it `isCopy`.
 */
export const PieceFormPage = () => {
  const { t } = useTranslation('piece');
  const { id, prefill, wishId, remakeIds, isCopy } = useRoute().params ?? {};
  const navigation = useNavigation();
  const store = useStore();
  const confirmHistory = useConfirmHistory();
  const piece = useRecord('jewelry', id);
  const originals = usePieces(remakeIds ?? []);
  const [start] = useState(() => piece ?? newPieceFrom(store.getState(), prefill, originals));
  const form = useFormDraft(PIECE_FORM_FIELDS, {
    ...start,
    lengthUnit: start.lengthUnit ?? currentLocale().lengthUnit,
  });
  const basicsForm = useProposedCategory(form, !id);
  const [isMoreOpen, setIsMoreOpen] = useState(() => hasMoreDetails(form));
  if (!isMoreOpen && hasProblemInMoreDetails(form)) setIsMoreOpen(true);

  const nextRecord = () => ({
    lengthUnit: form.values.lengthUnit,
    locationId: form.values.locationId,
    purchaseStore: form.values.purchaseStore,
  });

  const confirmSave = () => {
    const { changes } = form.read(piece && form.opened);
    if (!changes) return true;
    return piece
      ? confirmHistory([piece], () => ({ ...piece, ...changes }))
      : confirmHistory(originals, original => linkRemake(changes, [original])[1]);
  };

  const newTitle = remakeIds ? 'remake.title' : 'form.new';
  return (
    <FormPage
      title={t(id ? 'form.edit' : newTitle)}
      form={form}
      save={input =>
        remakeIds ? JewelryActions.remake(remakeIds, input) : JewelryActions.save(input, wishId)
      }
      confirmSave={confirmSave}
      savedMessage={() =>
        t(remakeIds ? 'remake.done' : 'form.saved', { name: tidyLine(form.values.name) })
      }
      canUndoNew={!!remakeIds}
      onSaved={isCopy ? saved => navigation.replace(ROUTES.piece, { id: saved.id }) : undefined}
      nextRecord={id || wishId || remakeIds ? undefined : nextRecord}
    >
      {originals.length > 0 && (
        <FormSubject pieces={originals} hints={[t('remake.hint', { count: originals.length })]} />
      )}
      <PhotosField isLarge={!remakeIds} form={form} />
      <FormFields form={basicsForm} layout={BASICS_LAYOUT} />
      {!!(start.madeDate ?? start.remadeFromIds) && <FormFields form={form} layout={MADE_LAYOUT} />}
      <PieceSections form={form} isMoreOpen={isMoreOpen} onMoreOpenChange={setIsMoreOpen} />
    </FormPage>
  );
};
