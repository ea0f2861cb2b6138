import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACE } from '../../globalStyles';
import { useTextScale } from '../../hooks';
import { GIFT_SIDES } from '../../selectors';
import {
  AppText,
  Chip,
  ChipChoice,
  ChipRow,
  IconAction,
  SearchField,
  useDialogs,
} from '../../widgets';
import { FilterChip } from '../shared';
import { GiftSummary } from './GiftSummary';
import { useGiftYearFilter } from './useGiftYearFilter';

const GROUPINGS = ['person', 'year', 'occasion'];
// Below this width the grouping's name does not fit beside the sides.
const NARROW = 380;

/** The controls of the Gifts report: one line, and below it only those that the user has opened. */
export const GiftControls = ({ report }) => {
  const { t } = useTranslation('gifts');
  const { choose } = useDialogs();
  const { side, grouping, year, query } = report.view;
  const { change } = report;
  const yearFilter = useGiftYearFilter(report);
  const isNarrow = useWindowDimensions().width < NARROW * useTextScale();
  const hasGifts = report.all.length > 0;

  const chooseGrouping = async () => {
    const options = GROUPINGS.map(value => ({
      value,
      label: t(`groupings.${value}`),
      isSelected: value === grouping,
    }));
    change({ grouping: (await choose({ title: t('groupBy'), options })) ?? grouping });
  };

  const groupingName = t(`groupings.${grouping}`);
  const groupingProps = {
    label: t('groupedBy', { grouping: groupingName }),
    onPress: chooseGrouping,
  };

  return (
    <View style={styles.controls}>
      <View style={styles.line}>
        <View style={styles.sides}>
          <ChipChoice
            label={t('reports:views.gifts')}
            options={Object.keys(GIFT_SIDES).map(value => ({ value, label: t(`sides.${value}`) }))}
            value={side}
            onChange={report.changeSide}
          />
        </View>
        {hasGifts && report.isDated && (
          <View style={isNarrow && styles.iconEnd}>
            {isNarrow ? (
              <IconAction icon="format-list-group" {...groupingProps} />
            ) : (
              <Chip hasMenu title={groupingName} {...groupingProps} />
            )}
          </View>
        )}
      </View>
      {report.isSearching && (
        <SearchField
          autoFocus
          placeholder={t('searchHint')}
          value={query}
          onChange={next => change({ query: next })}
        />
      )}
      {!!year && (
        <ChipRow>
          <FilterChip filter={yearFilter} />
          <AppText variant="small" tone="quiet" style={styles.note}>
            {yearFilter.leavesOut}
          </AppText>
        </ChipRow>
      )}
      {report.showsValues && hasGifts && side !== 'given' && (
        <GiftSummary gifts={report.gifts} side={side} />
      )}
    </View>
  );
};

GiftControls.propTypes = { report: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  controls: { gap: SPACE.medium, marginBottom: -SPACE.small },
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  sides: { flex: 1 },
  iconEnd: { marginRight: -SPACE.large + 2, marginVertical: -1 },
  note: { flexShrink: 1, marginLeft: SPACE.small },
});
