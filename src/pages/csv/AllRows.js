import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { groupInto } from '../../utilities';
import { ChipChoice, RowList } from '../../widgets';
import { PreviewRow } from './PreviewRow';
import { useRowProps } from './useRowProps';

const FILTERS = ['new', 'changed', 'unsure', 'known', 'deleted', 'other'];

const filterOf = ({ kind }) => (FILTERS.includes(kind) ? kind : 'other');

/** Every row of the chosen sheets, or those of one kind. */
export const AllRows = ({ plan, filter, onFilter, onTick, onAnswer }) => {
  const { t } = useTranslation('csv');
  const propsOf = useRowProps(plan, { onTick, onAnswer });
  const rowsByFilter = useMemo(() => groupInto(plan.rows, filterOf), [plan.rows]);
  const shown = rowsByFilter.has(filter) ? filter : 'all';
  const rowsOf = name => rowsByFilter.get(name) ?? plan.rows;
  const options = ['all', ...FILTERS.filter(name => rowsByFilter.has(name))].map(value => ({
    value,
    label: t(`rows.filters.${value}`, { number: rowsOf(value).length }),
  }));

  return (
    <RowList
      controls={
        rowsByFilter.size > 1 && (
          <ChipChoice
            label={t('rows.filter')}
            options={options}
            value={shown}
            onChange={onFilter}
          />
        )
      }
      rows={rowsOf(shown)}
      renderRow={({ item, index }) => <PreviewRow index={index} {...propsOf(item)} />}
      resetKey={shown}
    />
  );
};

AllRows.propTypes = {
  plan: PropTypes.object.isRequired,
  filter: PropTypes.string.isRequired,
  onFilter: PropTypes.func.isRequired,
  onTick: PropTypes.func.isRequired,
  onAnswer: PropTypes.func.isRequired,
};
