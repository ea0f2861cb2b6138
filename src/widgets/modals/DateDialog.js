import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../ActionButton';
import { MonthGrid } from '../MonthGrid';
import { DialogFrame } from './DialogFrame';

/** Answers a day up to `today`. `date` may be a year or a month, which is where it opens. */
export const DateDialog = ({ title, date, today, onAnswer, onDismiss }) => {
  const { t } = useTranslation();
  const [month, setMonth] = useState(`${date ?? today}-01`.slice(0, 7));
  return (
    <DialogFrame
      title={title}
      onDismiss={onDismiss}
      buttons={[
        <ActionButton key="no" title={t('cancel')} onPress={onDismiss} />,
        <ActionButton key="today" title={t('calendar.today')} onPress={() => onAnswer(today)} />,
      ]}
    >
      <MonthGrid
        month={month}
        today={today}
        selectedDay={date}
        onMonthChange={setMonth}
        onPickDay={onAnswer}
      />
    </DialogFrame>
  );
};

DateDialog.propTypes = {
  title: PropTypes.string.isRequired,
  date: PropTypes.string,
  today: PropTypes.string.isRequired,
  onAnswer: PropTypes.func.isRequired,
  onDismiss: PropTypes.func.isRequired,
};
