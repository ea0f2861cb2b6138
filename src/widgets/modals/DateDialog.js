import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { firstMonthOf } from '../../utilities';
import { ActionButton } from '../ActionButton';
import { MonthGrid } from '../MonthGrid';
import { DialogFrame } from './DialogFrame';

/**
 * Answers a day, up to `today` unless it `mayBeFuture`. Where the date `isRough`, a year or a month
 * will do. It opens at `date`.
 */
export const DateDialog = ({ title, date, today, isRough, mayBeFuture, onAnswer, onDismiss }) => {
  const { t } = useTranslation();
  const [month, setMonth] = useState(firstMonthOf(date ?? today));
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
        {...{ month, today, mayBeFuture }}
        selectedDay={date}
        onMonthChange={setMonth}
        onPickDay={onAnswer}
        onPickPeriod={isRough ? onAnswer : undefined}
      />
    </DialogFrame>
  );
};

DateDialog.propTypes = {
  title: PropTypes.string.isRequired,
  date: PropTypes.string,
  today: PropTypes.string.isRequired,
  isRough: PropTypes.bool,
  mayBeFuture: PropTypes.bool,
  onAnswer: PropTypes.func.isRequired,
  onDismiss: PropTypes.func.isRequired,
};
