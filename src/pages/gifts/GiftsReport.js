import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, RowList } from '../../widgets';
import { ROUTES } from '../routes';
import { NoMatches, ViewActions } from '../shared';
import { GiftControls } from './GiftControls';
import { GiftHeaderActions } from './GiftHeaderActions';
import { giftRowsOf } from './giftRows';
import { GiftSectionHeading } from './GiftSectionHeading';
import { GiftStrip } from './GiftStrip';
import { SharedLine } from './SharedLine';
import { StoryCard } from './StoryCard';
import { useGiftsReport } from './useGiftsReport';
import { useTileLayout } from './useTileLayout';

export const GiftsReport = () => {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
  const report = useGiftsReport();
  const { view, sections } = report;
  const { side, grouping } = view;
  const layout = useTileLayout();
  const [unfolded, setUnfolded] = useState([]);
  const hasGifts = report.all.length > 0;

  const rows = useMemo(() => {
    const isUnfolded = ({ key }) =>
      sections.length === 1 || unfolded.includes(`${side}:${grouping}:${key}`);
    return giftRowsOf(sections, layout, isUnfolded);
  }, [sections, unfolded, side, grouping, layout]);

  const openerOf = ({ personKey }) =>
    personKey && (() => navigation.navigate(ROUTES.person, { personKey, side }));
  const tileProps = {
    tileWidth: layout.tileWidth,
    grouping,
    showsAmount: report.showsAmounts,
  };

  const renderRow = ({ item: { kind, section, gifts, placements } }) => {
    if (kind === 'shared') return <SharedLine {...{ placements, openerOf }} {...tileProps} />;
    const { key, heading, personKey } = section;
    const openPerson = openerOf(section);
    if (kind === 'heading') {
      return <GiftSectionHeading {...{ section, grouping }} onPress={openPerson} />;
    }
    // A lone tile would leave most of its line empty.
    if (personKey && section.gifts.length === 1 && !report.showsAmounts) {
      return <StoryCard gift={gifts[0]} personKey={personKey} />;
    }
    return (
      <GiftStrip
        // The key resets a recycled row, so that it starts at its first tile and draws only visible
        // ones.
        key={gifts[0].id}
        {...{ gifts, heading }}
        {...tileProps}
        columns={layout.columns}
        onShowAll={openPerson ?? (() => setUnfolded([...unfolded, `${side}:${grouping}:${key}`]))}
      />
    );
  };

  return (
    <>
      <ViewActions>{hasGifts && <GiftHeaderActions report={report} />}</ViewActions>
      <RowList
        controls={<GiftControls report={report} />}
        rows={rows}
        renderRow={renderRow}
        resetKey={[...Object.values(view), report.isSearching, report.showsAmounts].join()}
        empty={
          hasGifts ? (
            <NoMatches onClear={report.clearFilters} />
          ) : (
            <EmptyState
              icon="gift-outline"
              title={t(`empty.${side}`)}
              message={t(`emptyHint.${side}`)}
            />
          )
        }
      />
    </>
  );
};
