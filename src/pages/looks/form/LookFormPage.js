import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { LookActions } from '../../../actions';
import { useRecord, useSharedForm } from '../../../hooks';
import { selectToday } from '../../../selectors';
import { MenuRow, SectionCard } from '../../../widgets';
import { ROUTES } from '../../routes';
import { FormFields, FormPage, markedNameOf, PhotosField } from '../../shared';
import { GiftOffers } from '../plans/GiftOffers';
import { LookPieceRow } from '../LookPieceRow';
import { useAskAboutConflicts } from '../wear/useLookTask';
import { LookDayField } from './LookDayField';
import { useLookForm } from './useLookForm';
import { usePiecesOf } from '../usePiecesOf';

const LAYOUTS = {
  name: [['name']],
  event: [['occasion'], ['people']],
  details: [['details']],
};

/** Keeps the form from rendering at each tick in the picker, which would make ticking slow. */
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
  const ask = useAskAboutConflicts();
  const today = useSelector(selectToday);
  const { id, day = today } = useRoute().params ?? {};
  const { form, dayKey, formDay, setDay } = useLookForm(useRecord('look', id), day, today);
  const isPlan = dayKey === 'plannedFor';
  const plannedFor = isPlan ? formDay : undefined;
  const { values, setValue } = form;
  const { name, people, jewelryIds } = values;
  const pieces = usePiecesOf(values);
  const formKey = useSharedForm(form);

  const takeOut = piece => setValue('jewelryIds', ids => ids.filter(other => other !== piece.id));
  const openPicker = () =>
    navigation.push(ROUTES.lookFormPieces, {
      look: { name, plannedFor, people, jewelryIds },
      formKey,
    });

  return (
    <RenderedWhileFocused isFocused={isFocused}>
      <FormPage
        title={t(`${isPlan ? 'plan.' : ''}${id ? 'edit' : 'new'}`)}
        form={form}
        save={typed => LookActions.save(typed, ask)}
        savedMessage={t('saved', { name: name.trim() })}
      >
        <PhotosField form={form} isSingle />
        <FormFields form={form} layout={LAYOUTS.name} />
        <LookDayField {...{ form, dayKey, formDay, today }} onChange={setDay} />
        <SectionCard title={pieces.length > 0 ? t('fields:labels.jewelryIds') : undefined}>
          {pieces.map((piece, index) => (
            <LookPieceRow
              key={piece.id}
              piece={piece}
              index={index}
              action={{
                icon: 'close',
                label: t('common:removeNamed', { name: markedNameOf(piece) }),
                onPress: () => takeOut(piece),
              }}
            />
          ))}
          <MenuRow icon="plus" tone="accent" title={t('choosePieces')} onPress={openPicker} />
        </SectionCard>
        <FormFields form={form} layout={LAYOUTS.event} />
        {isPlan && (
          <GiftOffers
            people={people}
            chosenIds={jewelryIds}
            onAdd={gift => setValue('jewelryIds', ids => [...new Set([...ids, gift.id])])}
            onSeeAll={openPicker}
          />
        )}
        <FormFields form={form} layout={LAYOUTS.details} />
      </FormPage>
    </RenderedWhileFocused>
  );
};
