import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectToday } from '../../../selectors';
import { monthOf } from '../../../utilities';
import { ActionButton, AppText, MonthGrid, ScrollBody, SectionCard } from '../../../widgets';
import { Page, usePickedIds } from '../../shared';
import { LookRow } from '../LookRow';
import { useDayMarks } from '../log/useDayMarks';
import { useWearAgain } from './useWearAgain';
import { withLook } from '../withLook';

/** Logs a look's pieces on each past day that the user ticks, and plans them for each later one. */
const OtherDays = ({ look }) => {
  const { t } = useTranslation('looks');
  const wearAgain = useWearAgain();
  const today = useSelector(selectToday);
  const [month, setMonth] = useState(monthOf(today));
  const { selected, toggle, leave } = usePickedIds();
  const markOf = useDayMarks();

  const planned = [...selected].filter(day => day > today).length;
  const logged = selected.size - planned;
  const describeSave = () => {
    if (planned === 0) return t('again.log', { count: logged });
    if (logged === 0) return t('again.plan', { count: planned });
    return t('again.logAndPlan', { count: logged, planned });
  };

  const onLog = async () => {
    if (await wearAgain(look, [...selected])) leave();
  };

  return (
    <Page
      title={t('again.title')}
      footer={
        <ActionButton
          variant="filled"
          title={describeSave()}
          isDisabled={selected.size === 0}
          onPress={onLog}
        />
      }
    >
      <ScrollBody>
        <SectionCard>
          <LookRow look={look} />
        </SectionCard>
        <MonthGrid
          mayBeFuture
          {...{ month, today, markOf }}
          checkedDays={selected}
          onMonthChange={setMonth}
          onPickDay={toggle}
        />
        <AppText variant="small" tone="quiet">
          {t('again.hint')}
        </AppText>
      </ScrollBody>
    </Page>
  );
};

OtherDays.propTypes = { look: PropTypes.object.isRequired };

export const OtherDaysPage = withLook(OtherDays);
