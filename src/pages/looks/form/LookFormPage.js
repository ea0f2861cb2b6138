import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { LookActions } from '../../../actions';
import { useRecord, useSharedForm } from '../../../hooks';
import { selectToday } from '../../../selectors';
import { IconAction, MenuRow, SectionCard } from '../../../widgets';
import { ROUTES } from '../../routes';
import { FormFields, FormPage, markedNameOf, PhotosField } from '../../shared';
import { GiftOffers } from '../plans/GiftOffers';
import { LookPieceRow } from '../LookPieceRow';
import { useConfirmAcquired } from '../wear/useConfirmAcquired';
import { useLookForm } from './useLookForm';
import { usePiecesOf } from '../usePiecesOf';

const LAYOUTS = {
  day: [['name'], ['dateWorn', 'plannedFor']],
  event: [['occasion'], ['people']],
  details: [['details']],
};

/** Keeps the fields from rendering at each tick in the picker, which would make ticking slow. */
const RenderedWhileFocused = memo(
  ({ children }) => children,
  (previous, next) => !next.isFocused
);

RenderedWhileFocused.propTypes = { children: PropTypes.node };

/** Edits the look `id`, or starts one on `day`. */
export const LookFormPage = () => {
  const { t } = useTranslation('looks');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const confirmAcquired = useConfirmAcquired();
  const today = useSelector(selectToday);
  const { id, day = today } = useRoute().params ?? {};
  const { form, dateWorn, plannedFor } = useLookForm(useRecord('look', id), day, today);
  const { values, opened, setValue } = form;
  const { name, people, jewelryIds } = values;
  const pieces = usePiecesOf(values);
  const formKey = useSharedForm(form);

  const takeOut = piece => setValue('jewelryIds', ids => ids.filter(other => other !== piece.id));
  const openPicker = () =>
    navigation.push(ROUTES.lookFormPieces, {
      look: { name, plannedFor, people, jewelryIds },
      formKey,
    });

  // The user has already confirmed the pieces that the look had on this same day.
  const isUnasked = piece => dateWorn !== opened.dateWorn || !opened.jewelryIds.includes(piece.id);

  return (
    <FormPage
      title={t(`${values.plannedFor ? 'plan.' : ''}${id ? 'edit' : 'new'}`)}
      form={form}
      save={LookActions.save}
      confirmSave={() => confirmAcquired(pieces.filter(isUnasked), dateWorn)}
      savedMessage={t('common:saved')}
    >
      <RenderedWhileFocused isFocused={isFocused}>
        <PhotosField form={form} isSingle />
        <FormFields form={form} layout={LAYOUTS.day} />
        <SectionCard title={t('fields:labels.jewelryIds')}>
          {pieces.map((piece, index) => (
            <LookPieceRow
              key={piece.id}
              piece={piece}
              index={index}
              accessory={
                <IconAction
                  icon="close"
                  label={t('common:removeNamed', { name: markedNameOf(piece) })}
                  onPress={() => takeOut(piece)}
                />
              }
            />
          ))}
          <MenuRow icon="plus" tone="accent" title={t('choosePieces')} onPress={openPicker} />
        </SectionCard>
        <FormFields form={form} layout={LAYOUTS.event} />
        {!!plannedFor && (
          <GiftOffers
            people={people}
            chosenIds={jewelryIds}
            onAdd={pieceId => setValue('jewelryIds', ids => [...new Set([...ids, pieceId])])}
            onSeeAll={openPicker}
          />
        )}
        <FormFields form={form} layout={LAYOUTS.details} />
      </RenderedWhileFocused>
    </FormPage>
  );
};
