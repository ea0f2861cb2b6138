import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { LookActions } from '../../actions';
import { useFormDraft, useRecord } from '../../hooks';
import { currentLocale } from '../../localization';
import { LOOK_FIELDS } from '../../records';
import { selectToday } from '../../selectors';
import { isWholeDate, parseDate } from '../../utilities';
import { IconAction, MenuRow, SectionCard } from '../../widgets';
import { ROUTES } from '../routes';
import { FormFields, FormPage, markedNameOf, PhotosField } from '../shared';
import { readyMadeName } from './lookName';
import { LookPieceRow } from './LookPieceRow';
import { usePiecesOf } from './usePiecesOf';

const LAYOUT = [['name'], ['dateWorn', 'occasion']];
const DETAILS_LAYOUT = [['details']];

/** A name that she has not touched follows the date. */
const useNameFollowingDate = ({ values, setValue }, today) => {
  const day = parseDate(values.dateWorn.trim(), currentLocale().dateOrder, today).value;
  const namedDay = useRef(day);
  useEffect(() => {
    if (!day || !isWholeDate(day) || day === namedDay.current) return;
    const offered = namedDay.current && readyMadeName(namedDay.current);
    setValue('name', name => (name === offered ? readyMadeName(day) : name));
    namedDay.current = day;
  }, [day, setValue]);
};

/** Edits the look `id`, or starts one on `day`. The piece picker answers in the `pickedIds` param. */
export const LookFormPage = () => {
  const { t } = useTranslation('looks');
  const navigation = useNavigation();
  const route = useRoute();
  const today = useSelector(selectToday);
  const { id, day = today, pickedIds } = route.params ?? {};
  const look = useRecord('look', id);
  const form = useFormDraft(LOOK_FIELDS, look ?? { name: readyMadeName(day), dateWorn: day });
  const { values, setValue } = form;
  const pieces = usePiecesOf(values);
  useNameFollowingDate(form, today);

  useEffect(() => {
    if (!pickedIds) return;
    setValue('jewelryIds', pickedIds);
    navigation.setParams({ pickedIds: undefined });
  }, [pickedIds, setValue, navigation]);

  const takeOut = piece => setValue('jewelryIds', ids => ids.filter(other => other !== piece.id));
  const openPicker = () =>
    navigation.push(ROUTES.lookPieces, { ids: values.jewelryIds, formKey: route.key });

  return (
    <FormPage
      title={t(id ? 'edit' : 'new')}
      form={form}
      save={LookActions.save}
      savedMessage={t('common:saved')}
    >
      <PhotosField form={form} isSingle />
      <FormFields form={form} layout={LAYOUT} />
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
      <FormFields form={form} layout={DETAILS_LAYOUT} />
    </FormPage>
  );
};
