import { useNavigation, useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { useEditGuard } from '../../../hooks';
import { formatDate } from '../../../localization';
import { selectLooksByDay, selectLooksToRepeat, selectPlansByDay } from '../../../selectors';
import { ActionButton, AddButton, EmptyState, ScrollBody, SectionCard } from '../../../widgets';
import { ROUTES } from '../../routes';
import { Page } from '../../shared';
import { LookList, useLookRows } from './LookList';
import { LookRow } from '../LookRow';
import { useWearAgain } from '../wear/useWearAgain';

const NONE = [];

const EmptyDay = ({ day, onAdd }) => {
  const { t } = useTranslation('looks');
  const navigation = useNavigation();
  const wearAgain = useWearAgain();
  const recent = useSelector(state => selectLooksToRepeat(state, day), shallowEqual);
  const addButton = <ActionButton icon="plus" title={t('add')} onPress={onAdd} />;
  const repeat = async look => {
    if ((await wearAgain(look, [day])) && navigation.isFocused()) navigation.goBack();
  };

  return recent.length > 0 ? (
    <ScrollBody>
      {addButton}
      <SectionCard title={t('recent')}>
        {recent.map((look, index) => (
          <LookRow key={look.id} look={look} index={index} onPress={() => repeat(look)} />
        ))}
      </SectionCard>
    </ScrollBody>
  ) : (
    <EmptyState icon="hanger" title={t('noneHere')}>
      {addButton}
    </EmptyState>
  );
};

EmptyDay.propTypes = { day: PropTypes.string.isRequired, onAdd: PropTypes.func.isRequired };

/** The plans and looks of one `day`. An empty day offers recent looks to wear again. */
export const DayPage = () => {
  const { t } = useTranslation('looks');
  const navigation = useNavigation();
  const guard = useEditGuard();
  const { day } = useRoute().params;
  const allRows = useLookRows(
    useSelector(selectPlansByDay).get(day) ?? NONE,
    useSelector(selectLooksByDay).get(day) ?? NONE
  );
  // The page's title names the day, so a month heading would only repeat it.
  const hasPlans = allRows[0]?.kind === 'plans';
  const rows = useMemo(() => (hasPlans ? allRows : allRows.slice(1)), [allRows, hasPlans]);
  const onAdd = guard(() => navigation.push(ROUTES.lookForm, { day }));

  return (
    <Page title={formatDate(day)} hasAddButton={rows.length > 0}>
      {rows.length > 0 ? (
        <>
          <LookList rows={rows} />
          <AddButton label={t('add')} onPress={onAdd} />
        </>
      ) : (
        <EmptyDay day={day} onAdd={onAdd} />
      )}
    </Page>
  );
};
