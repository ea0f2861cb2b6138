import PropTypes from 'prop-types';
import { useMemo } from 'react';

import { formatDate } from '../../localization';
import { underMonthHeadings } from '../../selectors';
import { GroupHeading, RowList } from '../../widgets';
import { LookCard } from './LookCard';

const renderRow = ({ item }) =>
  item.kind === 'month' ? (
    <GroupHeading title={formatDate(item.id, 'longMonth')} />
  ) : (
    <LookCard look={item} />
  );

/** Looks under month headings. Other props go to `RowList`. */
export const LookList = ({ looks, ...props }) => {
  const rows = useMemo(() => underMonthHeadings(looks), [looks]);
  return <RowList rows={rows} renderRow={renderRow} {...props} />;
};

LookList.propTypes = { looks: PropTypes.array.isRequired };
