import { TOP_ROWS } from './findHeadings';
import { countKnownHeadings, isNameHeading } from '../columns/headings';

const LEAST_HEADINGS = 3;
const MOST_HEADINGS = 200;

const isSideways = rows => {
  if (rows.length > MOST_HEADINGS) return false;
  const firstColumn = rows.map(({ cells }) => cells[0]);
  const known = countKnownHeadings(firstColumn);
  return (
    known >= Math.max(LEAST_HEADINGS, rows.length / 2) &&
    firstColumn.some(isNameHeading) &&
    rows.slice(0, TOP_ROWS).every(({ cells }) => countKnownHeadings(cells) * 2 <= known)
  );
};

/** Where the headings run down the first column, each further column becomes a row. */
export const withHeadingsOnTop = rows => {
  if (!isSideways(rows)) return rows;
  const width = Math.max(...rows.map(({ cells }) => cells.length));
  const turn = column => {
    const [pictures, notes] = ['pictures', 'notes'].map(key =>
      rows.flatMap((row, at) =>
        (row[key] ?? []).filter(one => one.column === column).map(one => ({ ...one, column: at }))
      )
    );
    const cells = rows.map(row => row.cells[column] ?? '');
    return { number: column + 1, cells, pictures: pictures[0] && pictures, notes };
  };
  return Array.from({ length: width }, (_, column) => turn(column)).filter(({ cells }) =>
    cells.some(Boolean)
  );
};
