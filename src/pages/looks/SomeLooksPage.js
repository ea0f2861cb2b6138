import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useEditGuard, useRecord } from '../../hooks';
import { formatDate } from '../../localization';
import { looksWithPiece, selectLooks } from '../../selectors';
import { AddButton, EmptyState } from '../../widgets';
import { ROUTES } from '../routes';
import { markedNameOf, Page } from '../shared';
import { LookList } from './LookList';

/** The looks of one `day`, or those that hold the piece `pieceId`. */
export const SomeLooksPage = () => {
  const { t } = useTranslation('looks');
  const navigation = useNavigation();
  const guard = useEditGuard();
  const { day, pieceId } = useRoute().params;
  const piece = useRecord('jewelry', pieceId);
  const all = useSelector(selectLooks);
  const looks = useMemo(
    () => (day ? all.filter(look => look.dateWorn === day) : looksWithPiece(all, pieceId)),
    [all, day, pieceId]
  );

  return (
    <Page title={day ? formatDate(day) : markedNameOf(piece)} hasAddButton={!!day}>
      <LookList looks={looks} empty={<EmptyState icon="hanger" title={t('noneHere')} />} />
      {!!day && (
        <AddButton
          label={t('add')}
          onPress={guard(() => navigation.push(ROUTES.lookForm, { day }))}
        />
      )}
    </Page>
  );
};
