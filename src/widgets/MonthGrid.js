import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CORNER_RADIUS, themedStyles } from '../globalStyles';
import { currentLocale, formatDate } from '../localization';
import { addMonths, weeksOf } from '../utilities';
import { AppText } from './AppText';
import { IconAction } from './IconAction';
import { LiveText } from './LiveText';
import { Touchable } from './Touchable';

const COLUMNS = [0, 1, 2, 3, 4, 5, 6];

/**
 * A month whose week begins as the locale says. Days after `today` cannot be picked.
 * `markOf(day)` may give `{ label, picture }` for a day that has something on it.
 */
export const MonthGrid = ({ month, today, selectedDay, markOf, onMonthChange, onPickDay }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const weeks = weeksOf(month, currentLocale().firstWeekday);
  const thisMonth = today.slice(0, 7);

  const stepper = (icon, label, months) => {
    const target = addMonths(month, months);
    return (
      <IconAction
        isRepeatable
        icon={icon}
        label={t(`calendar.${label}`)}
        isDisabled={months > 0 && month >= thisMonth}
        onPress={() => onMonthChange(target > thisMonth ? thisMonth : target)}
      />
    );
  };

  const dayCell = day => {
    const mark = markOf?.(day);
    const isFilled = !!mark || day === selectedDay;
    return (
      <Touchable
        key={day}
        label={[formatDate(day, 'longDay'), mark?.label].filter(Boolean).join(': ')}
        isDisabled={day > today}
        onPress={() => onPickDay(day)}
        style={[styles.cell, styles.day, day === today && styles.today]}
      >
        {mark?.picture}
        <AppText
          variant="small"
          tone={isFilled ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={1.5}
          style={[styles.number, isFilled && styles.filledNumber]}
        >
          {Number(day.slice(8))}
        </AppText>
      </Touchable>
    );
  };

  return (
    <View style={styles.grid}>
      <View style={styles.head}>
        {stepper('chevron-double-left', 'previousYear', -12)}
        {stepper('chevron-left', 'previousMonth', -1)}
        <LiveText variant="heading" isCentered frameStyle={styles.cell}>
          {formatDate(month)}
        </LiveText>
        {stepper('chevron-right', 'nextMonth', 1)}
        {stepper('chevron-double-right', 'nextYear', 12)}
      </View>
      <View aria-hidden style={styles.week}>
        {weeks[1].map(day => (
          <AppText key={day} variant="small" tone="quiet" lines={1} isCentered style={styles.cell}>
            {formatDate(day, 'weekday')}
          </AppText>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week.find(Boolean)} style={styles.week}>
          {COLUMNS.map(column =>
            week[column] ? dayCell(week[column]) : <View key={column} style={styles.blank} />
          )}
        </View>
      ))}
    </View>
  );
};

MonthGrid.propTypes = {
  month: PropTypes.string.isRequired,
  today: PropTypes.string.isRequired,
  selectedDay: PropTypes.string,
  markOf: PropTypes.func,
  onMonthChange: PropTypes.func.isRequired,
  onPickDay: PropTypes.func.isRequired,
};

const useStyles = themedStyles(colors => ({
  grid: { gap: 2 },
  head: { flexDirection: 'row', alignItems: 'center' },
  week: { flexDirection: 'row', gap: 2 },
  cell: { flex: 1 },
  blank: { flex: 1, borderWidth: 1, borderColor: 'transparent' },
  day: {
    height: 52,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  today: { borderColor: colors.accent },
  number: { position: 'absolute', paddingHorizontal: 3, borderBottomRightRadius: CORNER_RADIUS },
  filledNumber: { backgroundColor: colors.accent },
}));
