import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatMonthHeading } from '../../../localization';
import { selectPlans, selectToday, underMonthHeadings } from '../../../selectors';
import { ActionButton, GroupHeading, RowList } from '../../../widgets';
import { ROUTES } from '../../routes';
import { PlanCard } from '../plans/PlanCard';
import { useOpenLook } from '../useOpenLook';
import { useWearAgain } from '../wear/useWearAgain';
import { LookCard } from './LookCard';

const CARD_HEIGHT = 170;

const PlansHeading = () => {
  const { t } = useTranslation('looks');
  const navigation = useNavigation();
  const hasPlansAhead = useSelector(
    state => selectPlans(state).at(-1)?.plannedFor >= selectToday(state)
  );
  return (
    <GroupHeading
      title={t('plan.heading')}
      action={
        hasPlansAhead && (
          <ActionButton
            variant="plain"
            title={t('pack.plans')}
            onPress={() => navigation.push(ROUTES.packPlans)}
          />
        )
      }
    />
  );
};

/** The rows of a `LookList`: plans first, then worn looks under month headings. */
export const useLookRows = (plans, looks) =>
  useMemo(() => {
    if (plans.length === 0) return underMonthHeadings(looks);
    return [
      { kind: 'plans', id: 'plans' },
      ...plans.map(plan => ({ kind: 'plan', id: plan.id, plan })),
    ].concat(underMonthHeadings(looks));
  }, [plans, looks]);

/** Takes the props of `RowList`, with `rows` from `useLookRows`. */
export const LookList = ({ rows, ...props }) => {
  const today = useSelector(selectToday);
  const onOpen = useOpenLook();
  const onWearAgain = useWearAgain();
  const renderRow = useCallback(
    ({ item }) => {
      if (item.kind === 'plans') return <PlansHeading />;
      if (item.kind === 'plan') return <PlanCard plan={item.plan} {...{ today, onOpen }} />;
      if (item.kind === 'month') return <GroupHeading title={formatMonthHeading(item.id)} />;
      return <LookCard look={item} {...{ today, onOpen, onWearAgain }} />;
    },
    [today, onOpen, onWearAgain]
  );
  return <RowList rows={rows} renderRow={renderRow} rowHeight={CARD_HEIGHT} {...props} />;
};

LookList.propTypes = { rows: PropTypes.array.isRequired };
