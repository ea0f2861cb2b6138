import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CORNER_RADIUS, themedStyles, TOUCH_SIZE } from '../globalStyles';
import { currentLocale, formatDate } from '../localization';
import { addMonths, monthOf, weeksOf } from '../utilities';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Box } from './bareViews';
import { Glyph } from './Glyph';
import { IconAction } from './IconAction';
import { checkboxRole, CheckBadge } from './lists/CheckMark';
import { LiveText } from './LiveText';
import { MonthChooser } from './MonthChooser';
import { Touchable } from './Touchable';

const COLUMNS = [0, 1, 2, 3, 4, 5, 6];
const MONTHS_AHEAD = 60;

/**
 * A month whose week begins as the locale says, and whose title leads to any other. Days after
 * `today` can be picked only if they `mayBeFuture`. `markOf(day)` may give `{ label, picture,
 * isTentative }` for a day that has something on it. With `checkedDays` each day is a checkbox, and
 * with `onPickPeriod` a whole month or year can be picked.
 */
export const MonthGrid = ({
  month,
  today,
  mayBeFuture,
  selectedDay,
  checkedDays,
  markOf,
  onMonthChange,
  onPickDay,
  onPickPeriod,
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  const weeks = weeksOf(month, currentLocale().firstWeekday);
  const lastMonth = addMonths(monthOf(today), mayBeFuture ? MONTHS_AHEAD : 0);

  if (isChoosingMonth) {
    const onPickMonth = picked => {
      setIsChoosingMonth(false);
      onMonthChange(picked);
    };
    return <MonthChooser {...{ month, lastMonth, onPickMonth }} onPickYear={onPickPeriod} />;
  }

  const stepper = (icon, label, target) => (
    <IconAction
      isRepeatable
      icon={icon}
      label={t(`calendar.${label}`)}
      isDisabled={target > month && target > lastMonth}
      onPress={() => onMonthChange(target)}
    />
  );

  const renderDay = day => {
    const mark = markOf?.(day);
    const isSelected = day === selectedDay;
    return (
      <Touchable
        key={day}
        {...checkboxRole(checkedDays?.has(day))}
        label={[formatDate(day, 'longDay'), mark?.label].filter(Boolean).join(': ')}
        isDisabled={day > today && !mayBeFuture}
        onPress={() => onPickDay(day)}
        style={[
          styles.dayColumn,
          styles.day,
          !markOf && styles.dayWithoutPicture,
          day === today && styles.today,
          isSelected && styles.selected,
          mark?.isTentative && styles.tentative,
        ]}
      >
        {mark?.isTentative ? <Box style={styles.faded}>{mark.picture}</Box> : mark?.picture}
        <AppText
          variant={markOf ? 'small' : 'body'}
          tone={isSelected ? 'accent' : 'text'}
          maxFontSizeMultiplier={1.5}
          style={[markOf && styles.number, mark && styles.numberOnPicture]}
        >
          {Number(day.slice(8))}
        </AppText>
        {checkedDays?.has(day) && <CheckBadge style={styles.tick} />}
      </Touchable>
    );
  };

  return (
    <Box style={styles.grid}>
      <Box style={styles.head}>
        {stepper('chevron-left', 'previousMonth', addMonths(month, -1))}
        <Touchable
          label={t('calendar.chooseMonth', { month: formatDate(month) })}
          onPress={() => setIsChoosingMonth(true)}
          style={styles.title}
        >
          <LiveText variant="heading" isCentered frameStyle={styles.month}>
            {formatDate(month)}
          </LiveText>
          <Glyph name="menu-down" />
        </Touchable>
        {stepper('chevron-right', 'nextMonth', addMonths(month, 1))}
      </Box>
      <Box aria-hidden style={styles.week}>
        {weeks[1].map(day => (
          <AppText
            key={day}
            variant="small"
            tone="quiet"
            lines={1}
            isCentered
            style={styles.dayColumn}
          >
            {formatDate(day, 'weekday')}
          </AppText>
        ))}
      </Box>
      {weeks.map(week => (
        <Box key={week.find(Boolean)} style={styles.week}>
          {COLUMNS.map(column =>
            week[column] ? renderDay(week[column]) : <Box key={column} style={styles.blank} />
          )}
        </Box>
      ))}
      {onPickPeriod && (
        <ActionButton
          variant="plain"
          title={t('calendar.sometimeIn', { period: formatDate(month, 'longMonth') })}
          onPress={() => onPickPeriod(month)}
        />
      )}
    </Box>
  );
};

MonthGrid.propTypes = {
  month: PropTypes.string.isRequired,
  today: PropTypes.string.isRequired,
  mayBeFuture: PropTypes.bool,
  selectedDay: PropTypes.string,
  checkedDays: PropTypes.instanceOf(Set),
  markOf: PropTypes.func,
  onMonthChange: PropTypes.func.isRequired,
  onPickDay: PropTypes.func.isRequired,
  onPickPeriod: PropTypes.func,
};

const useStyles = themedStyles(colors => ({
  grid: { gap: 2 },
  head: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  month: { flexShrink: 1 },
  week: { flexDirection: 'row', gap: 2 },
  dayColumn: { flex: 1 },
  blank: { flex: 1, borderWidth: 1, borderColor: 'transparent' },
  day: {
    height: 52,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  dayWithoutPicture: { alignItems: 'center', justifyContent: 'center' },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  today: { borderColor: colors.accent },
  tentative: { borderStyle: 'dashed', borderColor: colors.accent },
  faded: { flex: 1, opacity: 0.45 },
  tick: { right: 2, bottom: 2 },
  number: { position: 'absolute', paddingHorizontal: 3, borderBottomRightRadius: CORNER_RADIUS },
  numberOnPicture: { backgroundColor: colors.card },
}));
