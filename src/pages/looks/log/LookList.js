import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { formatDate } from '../../../localization';
import { selectPlans, selectToday, underMonthHeadings } from '../../../selectors';
import { GroupHeading, RowList } from '../../../widgets';
import { ROUTES } from '../../routes';
import { LookCard } from './LookCard';
import { PlanCard } from '../plans/PlanCard';

const CARD_HEIGHT = 134;

const PlansHeading = () => {
  const { t } = useTranslation('looks');
  const navigation = useNavigation();
  const hasPlansAhead = useSelector(
    state => selectPlans(state).slice(-1)[0]?.plannedFor >= selectToday(state)
  );
  const pack = { detail: t('pack.plans'), onPress: () => navigation.push(ROUTES.packPlans) };
  return <GroupHeading title={t('plan.heading')} {...(hasPlansAhead && pack)} />;
};

const renderRow = ({ item }) => {
  if (item.kind === 'plans') return <PlansHeading />;
  if (item.kind === 'plan') return <PlanCard plan={item.plan} />;
  if (item.kind === 'month') return <GroupHeading title={formatDate(item.id, 'longMonth')} />;
  return <LookCard look={item} />;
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
export const LookList = ({ rows, ...props }) => (
  <RowList rows={rows} renderRow={renderRow} rowHeight={CARD_HEIGHT} {...props} />
);

LookList.propTypes = { rows: PropTypes.array.isRequired };
