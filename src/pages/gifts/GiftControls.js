import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../globalStyles';
import { GIFT_SIDES } from '../../selectors';
import { ActionButton, AppText, Chip, ChipRow, SearchField, useDialogs } from '../../widgets';
import { FilterChip } from '../shared';
import { GiftSummary } from './GiftSummary';
import { useAlbumActions } from './useAlbumActions';
import { useGiftYearFilter } from './useGiftYearFilter';

/** The controls of the Gifts report: one line, and below it only those that the user has opened. */
export const GiftControls = ({ report }) => {
  const { t } = useTranslation('gifts');
  const { choose } = useDialogs();
  const { view, change } = report;
  const { side, query } = view;
  const yearFilter = useGiftYearFilter(report);
  const { showSlides, makeKeepsake } = useAlbumActions();
  const hasGifts = report.all.length > 0;

  const chooseSide = async () => {
    const options = Object.keys(GIFT_SIDES).map(value => ({
      value,
      label: t(`sides.${value}`),
      isSelected: value === side,
    }));
    const chosen = await choose({ title: t('reports:views.gifts'), options });
    if (chosen && chosen !== side) report.changeSide(chosen);
  };

  // Whoever is handed the slideshow closes it onto this page.
  const startSlideshow = () => {
    change({ showsAmounts: false });
    showSlides(view);
  };
  const action =
    side === 'meant'
      ? { title: t('keepsake:make.meantFor'), onPress: () => makeKeepsake(view) }
      : { title: t('show.title'), onPress: startSlideshow };

  return (
    <View style={styles.controls}>
      <ChipRow>
        <Chip isActive hasMenu title={t(`sides.${side}`)} onPress={chooseSide} />
        {hasGifts && report.isDated && <FilterChip filter={yearFilter} />}
        {report.gifts.length > 0 && (
          <ActionButton variant="plain" isFlush style={styles.action} {...action} />
        )}
      </ChipRow>
      {!!yearFilter.leavesOut && (
        <AppText variant="small" tone="quiet">
          {yearFilter.leavesOut}
        </AppText>
      )}
      {report.isSearching && (
        <SearchField
          autoFocus
          placeholder={t('searchHint')}
          value={query}
          onChange={next => change({ query: next })}
        />
      )}
      {report.showsAmounts && hasGifts && side !== 'given' && (
        <GiftSummary gifts={report.gifts} side={side} />
      )}
    </View>
  );
};

GiftControls.propTypes = { report: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  controls: { gap: SPACE.small, marginTop: -SPACE.small },
  action: { marginLeft: 'auto' },
});
