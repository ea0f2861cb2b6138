import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GIFT_SIDES } from '../../../selectors';
import { ActionButton, EmptyState, GroupHeading, RowList, Segments } from '../../../widgets';
import { ROUTES } from '../../routes';
import { NoMatches } from '../../shared';
import { GiftControls } from './GiftControls';
import { GiftRow } from './GiftRow';
import { sectionRows } from './sectionRows';
import { useGiftsReport } from './useGiftsReport';

const FEW_GIFTS = 25;

export const GiftsReport = () => {
  const { t } = useTranslation('gifts');
  const navigation = useNavigation();
  const report = useGiftsReport();
  const { side, grouping, sections } = report;
  const [unfolded, setUnfolded] = useState([]);
  // In a large report, one giver's hundred gifts would bury everyone after them.
  const isLarge = report.gifts.length > FEW_GIFTS && sections.length > 1;
  const rows = useMemo(
    () => sectionRows(sections, ({ key }) => isLarge && !unfolded.includes(`${grouping}:${key}`)),
    [sections, isLarge, unfolded, grouping]
  );
  const hasGifts = report.all.length > 0;

  const renderRow = ({ item, index }) => {
    if (!item.section) return <GiftRow gift={item} grouping={grouping} index={index + 1} />;
    const { key, heading, gifts } = item.section;
    if (item.kind === 'rest') {
      return (
        <ActionButton
          variant="plain"
          title={t('showAll', { count: gifts.length })}
          accessibilityHint={heading}
          onPress={() => setUnfolded([...unfolded, `${grouping}:${key}`])}
        />
      );
    }
    const openPerson = () => navigation.navigate(ROUTES.person, { personKey: key });
    return (
      <GroupHeading
        title={heading}
        detail={t('count', { count: gifts.length })}
        onPress={grouping === 'person' && key ? openPerson : undefined}
      />
    );
  };

  return (
    <RowList
      controls={
        <>
          <Segments
            label={t('reports:views.gifts')}
            options={Object.keys(GIFT_SIDES).map(value => ({ value, label: t(`sides.${value}`) }))}
            value={side}
            onChange={report.changeSide}
          />
          {hasGifts && <GiftControls report={report} />}
        </>
      }
      rows={rows}
      renderRow={renderRow}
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
  );
};
