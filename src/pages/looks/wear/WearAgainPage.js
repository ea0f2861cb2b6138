import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectToday } from '../../../selectors';
import { ActionButton, MonthGrid, ScrollBody, SectionCard } from '../../../widgets';
import { Page, usePickedIds } from '../../shared';
import { LookRow } from '../LookRow';
import { useDayMarks } from '../log/useDayMarks';
import { useWearAgain } from './useWearAgain';
import { withLook } from '../withLook';

/** Logs a look's pieces on every past day that the user ticks. Days that have a look show it. */
const WearAgainDays = ({ look }) => {
  const { t } = useTranslation('looks');
  const wearAgain = useWearAgain();
  const today = useSelector(selectToday);
  const [month, setMonth] = useState(today.slice(0, 7));
  const { selected, toggle, leave } = usePickedIds();
  const markOf = useDayMarks();

  const onLog = async () => {
    if (await wearAgain(look, [...selected])) leave();
  };

  return (
    <Page
      title={t('wearAgainOn')}
      footer={
        <ActionButton
          variant="filled"
          title={t('logDays', { count: selected.size })}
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
          {...{ month, today, markOf }}
          checkedDays={selected}
          onMonthChange={setMonth}
          onPickDay={toggle}
        />
      </ScrollBody>
    </Page>
  );
};

WearAgainDays.propTypes = { look: PropTypes.object.isRequired };

export const WearAgainPage = withLook(WearAgainDays);
