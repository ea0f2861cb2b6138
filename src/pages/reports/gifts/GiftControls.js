import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useShare } from '../../../hooks';
import { yearsOfGifts } from '../../../selectors';
import { joinParts } from '../../../utilities';
import { ChipChoice, ChipRow, IconAction, SearchField } from '../../../widgets';
import { FilterChip, useYearFilter } from '../../shared';
import { AnniversariesLink } from './AnniversariesLink';
import { GiftSummary } from './GiftSummary';
import { giftsAsText } from './giftText';

/** The head of the Gifts report, for a `report` from `useGiftsReport`. */
export const GiftControls = ({ report }) => {
  const { t } = useTranslation('gifts');
  const share = useShare();
  const { side, year, query, grouping, gifts, change } = report;
  const yearFilter = useYearFilter(
    year,
    () => yearsOfGifts(report.all),
    next => change({ year: next })
  );
  const onShare = () =>
    share({
      message: giftsAsText(joinParts(t(`shareTitle.${side}`), year), report.sections, grouping),
    });

  return (
    <>
      <GiftSummary gifts={gifts} side={side} />
      {side === 'received' && <AnniversariesLink />}
      <View style={styles.line}>
        <View style={styles.search}>
          <SearchField
            placeholder={t('searchHint')}
            value={query}
            onChange={next => change({ query: next })}
          />
        </View>
        <IconAction
          icon="share-variant-outline"
          tone="accent"
          label={t('common:share')}
          isDisabled={gifts.length === 0}
          onPress={onShare}
        />
      </View>
      <ChipRow>
        <ChipChoice
          label={t('groupBy')}
          options={report.groupings.map(value => ({ value, label: t(`groupings.${value}`) }))}
          value={grouping}
          onChange={next => change({ grouping: next })}
        />
        <View style={styles.end}>
          <FilterChip filter={yearFilter} />
        </View>
      </ChipRow>
    </>
  );
};

GiftControls.propTypes = { report: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  search: { flex: 1 },
  end: { marginLeft: 'auto' },
});
