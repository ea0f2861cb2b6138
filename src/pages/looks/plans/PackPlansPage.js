import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatDate } from '../../../localization';
import {
  piecesOfLook,
  plansBetween,
  selectPlans,
  selectTable,
  selectToday,
  selectTravelList,
} from '../../../selectors';
import {
  ActionButton,
  EmptyState,
  EqualColumns,
  PickField,
  ScrollBody,
  SectionCard,
  useDialogs,
} from '../../../widgets';
import { Page } from '../../shared';
import { LookRow } from '../LookRow';
import { useOpenLook } from '../useOpenLook';
import { packableIdsOf, usePack } from './usePack';

/** Puts the pieces of every plan between two days on the travel list. It opens on all plans ahead. */
export const PackPlansPage = () => {
  const { t } = useTranslation('looks');
  const navigation = useNavigation();
  const { pickDate } = useDialogs();
  const openLook = useOpenLook();
  const pack = usePack();
  const today = useSelector(selectToday);
  const allPlans = useSelector(selectPlans);
  const pieceTable = useSelector(selectTable('jewelry'));
  const travelList = useSelector(selectTravelList);
  const [range, setRange] = useState(() => {
    const days = allPlans.map(plan => plan.plannedFor).filter(day => day >= today);
    return { from: days[0] ?? today, to: days.pop() ?? today };
  });

  const plans = plansBetween(allPlans, range.from, range.to);
  const pieces = plans.flatMap(plan => piecesOfLook(plan, pieceTable));
  const ids = packableIdsOf(pieces);
  // A ticked piece may have been packed for the last trip, so it still counts.
  const waitingIds = new Set(travelList.filter(item => !item.packed).map(item => item.piece.id));
  const count = ids.filter(id => !waitingIds.has(id)).length;

  const pickEnd = async end => {
    const title = t(`pack.${end}`);
    const day = await pickDate({ title, date: range[end], today, mayBeFuture: true });
    if (!day) return;
    const next = { ...range, [end]: day };
    setRange(next.from <= next.to ? next : { from: day, to: day });
  };
  const onPack = async () => {
    if ((await pack(ids)) && navigation.isFocused()) navigation.goBack();
  };

  return (
    <Page
      title={t('pack.plans')}
      footer={
        <ActionButton
          variant="filled"
          title={t('pack.add', { count })}
          isDisabled={count === 0}
          onPress={onPack}
        />
      }
    >
      <ScrollBody>
        <EqualColumns minWidth={130}>
          {['from', 'to'].map(end => (
            <PickField
              key={end}
              label={t(`pack.${end}`)}
              text={formatDate(range[end])}
              onPress={() => pickEnd(end)}
            />
          ))}
        </EqualColumns>
        {plans.length > 0 ? (
          <SectionCard title={t('plan.count', { count: plans.length })}>
            {plans.map((plan, index) => (
              <LookRow key={plan.id} look={plan} index={index} onPress={() => openLook(plan)} />
            ))}
          </SectionCard>
        ) : (
          <EmptyState
            icon="bag-suitcase-outline"
            title={t('pack.none')}
            message={t('pack.noneHint')}
          />
        )}
      </ScrollBody>
    </Page>
  );
};
