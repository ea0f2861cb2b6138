import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { inChunks } from '../../../utilities';
import { EmptyState, RowList } from '../../../widgets';
import { ROUTES } from '../../routes';
import { NoMatches, ViewActions } from '../../shared';
import { GiftControls } from './GiftControls';
import { GiftHeaderActions } from './GiftHeaderActions';
import { GiftSectionHeading } from './GiftSectionHeading';
import { GiftStrip, useTileLayout } from './GiftStrip';
import { StoryCard } from './StoryCard';
import { useGiftsReport } from './useGiftsReport';

/** Each section's heading and its strip. One that `isUnfolded` wraps into lines of `columns`. */
const rowsOf = (sections, isUnfolded, columns) =>
  sections.flatMap(section => [
    { kind: 'heading', id: `heading:${section.key}`, section },
    ...(isUnfolded(section) ? inChunks(section.gifts, columns) : [section.gifts]).map(
      (gifts, line) => ({ kind: 'strip', id: `${line}:${section.key}`, section, gifts })
    ),
  ]);

export const GiftsReport = () => {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
  const report = useGiftsReport();
  const { view, sections } = report;
  const { side, grouping } = view;
  const { columns } = useTileLayout();
  const [unfolded, setUnfolded] = useState([]);
  const hasGifts = report.all.length > 0;

  const rows = useMemo(() => {
    const isUnfolded = ({ key }) =>
      sections.length === 1 || unfolded.includes(`${side}:${grouping}:${key}`);
    return rowsOf(sections, isUnfolded, columns);
  }, [sections, unfolded, side, grouping, columns]);

  const renderRow = ({ item: { kind, section, gifts } }) => {
    const { key, heading, personKey } = section;
    const openPerson = personKey && (() => navigation.navigate(ROUTES.person, { personKey }));
    if (kind === 'heading') {
      return <GiftSectionHeading {...{ section, grouping }} onPress={openPerson} />;
    }
    // A lone tile would leave most of its line empty.
    if (personKey && section.gifts.length === 1 && !report.showsValues) {
      return <StoryCard gift={gifts[0]} personKey={personKey} />;
    }
    return (
      <GiftStrip
        {...{ gifts, heading }}
        showsPeople={grouping !== 'person'}
        showsValue={report.showsValues}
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
        resetKey={[...Object.values(view), report.isSearching, report.showsValues].join()}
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
