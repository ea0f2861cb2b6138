import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { scalable, SPACE, themedStyles, TOUCH_SIZE } from '../globalStyles';
import { formatDate } from '../localization';
import { addMonths } from '../utilities';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const YEARS_AT_A_TIME = 50;

/** Asks for a year and then its month, up to `lastMonth`. With `onPickYear`, the year alone will do. */
export const MonthChooser = ({ month, lastMonth, onPickMonth, onPickYear }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [year, setYear] = useState();
  const [yearCount, setYearCount] = useState(YEARS_AT_A_TIME);
  const lastYear = Number(lastMonth.slice(0, 4));
  const periods = year
    ? Array.from({ length: 12 }, (_, at) => addMonths(`${year}-01`, at))
    : Array.from({ length: yearCount }, (_, at) => String(lastYear - at));

  return (
    <>
      {!!year && (
        <ActionButton variant="plain" icon="chevron-left" title={year} onPress={setYear} />
      )}
      <View style={styles.grid}>
        {periods.map(period => (
          <Touchable
            key={period}
            isDisabled={period > lastMonth}
            onPress={() => (year ? onPickMonth : setYear)(period)}
            style={[
              styles.choice,
              year && styles.month,
              month.startsWith(period) && styles.current,
            ]}
          >
            <AppText variant="control" maxFontSizeMultiplier={1.5}>
              {formatDate(period, 'monthName')}
            </AppText>
          </Touchable>
        ))}
      </View>
      {!year && (
        <ActionButton
          variant="plain"
          title={t('calendar.earlier')}
          onPress={() => setYearCount(yearCount + YEARS_AT_A_TIME)}
        />
      )}
      {!!year && onPickYear && (
        <ActionButton
          variant="plain"
          title={t('calendar.sometimeIn', { period: year })}
          onPress={() => onPickYear(year)}
        />
      )}
    </>
  );
};

MonthChooser.propTypes = {
  month: PropTypes.string.isRequired,
  lastMonth: PropTypes.string.isRequired,
  onPickMonth: PropTypes.func.isRequired,
  onPickYear: PropTypes.func,
};

const useStyles = themedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: {
    minWidth: '20%',
    flexBasis: scalable(50),
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACE.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
  month: { minWidth: '33%' },
  current: { backgroundColor: colors.accentWash },
}));
