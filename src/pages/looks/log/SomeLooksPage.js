import { useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useRecord } from '../../../hooks';
import { looksWithPerson, looksWithPiece, selectLooks, selectPlans } from '../../../selectors';
import { foldText } from '../../../utilities';
import { EmptyState } from '../../../widgets';
import { markedNameOf, Page } from '../../shared';
import { LookList, useLookRows } from './LookList';

/** The plans and looks that name a `person`, or that hold the piece `pieceId`. */
export const SomeLooksPage = () => {
  const { t } = useTranslation('looks');
  const { person, pieceId } = useRoute().params;
  const piece = useRecord('jewelry', pieceId);
  const allPlans = useSelector(selectPlans);
  const allLooks = useSelector(selectLooks);
  const [plans, looks] = useMemo(
    () =>
      [allPlans, allLooks].map(all =>
        person ? looksWithPerson(all, foldText(person)) : looksWithPiece(all, pieceId)
      ),
    [allPlans, allLooks, person, pieceId]
  );

  return (
    <Page title={person ? t('with', { people: person }) : markedNameOf(piece)}>
      <LookList
        rows={useLookRows(plans, looks)}
        empty={<EmptyState icon="hanger" title={t('noneHere')} />}
      />
    </Page>
  );
};
