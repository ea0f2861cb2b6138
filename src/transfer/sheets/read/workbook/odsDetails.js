import { createAxis } from './grid';
import { walkXml } from './xml';

const POINTS_PER_UNIT = { cm: 72 / 2.54, mm: 72 / 25.4, in: 72, pt: 1, pc: 12, px: 0.75 };
const USUAL_ROW_POINTS = 12.8;
const USUAL_COLUMN_POINTS = 64;
// A sheet ends with one style repeated over a million empty rows.
const MOST_REPEATS = 2000;

const pointsOf = (length = '') => parseFloat(length) * POINTS_PER_UNIT[length.slice(-2)] || 0;

const withPicturesPlaced = ({ frames, heights, widths, ...sheet }) => {
  const rows = createAxis(heights, USUAL_ROW_POINTS);
  const columns = createAxis(widths, USUAL_COLUMN_POINTS);
  const lineUnder = (axis, line, offset, size) => {
    const start = axis.startOf(line) + pointsOf(offset);
    return axis.lineHoldingMostOf(start, start + Math.max(1, pointsOf(size)), line);
  };
  const pictures = frames.map(({ row, column, x, y, width, height, path }) => ({
    row: lineUnder(rows, row, y, height),
    column: lineUnder(columns, column, x, width),
    path,
  }));
  return { ...sheet, pictures };
};

/**
 * What the library does not read of an .ods file. Gives a function from a sheet's name to
 * `{ isHidden, currencies, pictures }`, where `currencies` has each amount's code by `row,column`.
 */
export const readOdsDetails = parts => {
  const styles = new Map();
  const sheets = new Map();
  let [style, sheet, frame] = [];
  // Where the walk is, and where the next row, cell and column style begin.
  let at;

  const repeatsOf = (attributes, lines) => Number(attributes[`number-${lines}-repeated`] ?? 1);
  const eachOf = (first, count, act) => {
    for (let step = 0; step < Math.min(count, MOST_REPEATS); step += 1) act(first + step);
  };
  const noteSizes = (sizes, first, count, attributes, key) => {
    const size = pointsOf(styles.get(attributes['style-name'])?.[key]);
    const isShown = (attributes.visibility ?? 'visible') === 'visible';
    if (size || !isShown) eachOf(first, count, line => sizes.set(line, isShown ? size : 0));
  };
  const onProperties = attributes => Object.assign(style ?? {}, attributes);
  const onCell = attributes => {
    at.column = at.nextColumn;
    at.nextColumn += repeatsOf(attributes, 'columns');
    if (!attributes.currency) return;
    eachOf(at.row, at.nextRow - at.row, row =>
      eachOf(at.column, at.nextColumn - at.column, column =>
        sheet.currencies.set(`${row},${column}`, attributes.currency)
      )
    );
  };

  const handlers = {
    style: ({ name }) => {
      style = {};
      styles.set(name, style);
    },
    'table-properties': onProperties,
    'table-row-properties': onProperties,
    'table-column-properties': onProperties,
    table: attributes => {
      const isHidden = styles.get(attributes['style-name'])?.display === 'false';
      sheet = {
        isHidden,
        currencies: new Map(),
        frames: [],
        heights: new Map(),
        widths: new Map(),
      };
      sheets.set(attributes.name, sheet);
      at = { row: 0, column: 0, nextRow: 0, nextColumn: 0, nextStyledColumn: 0 };
    },
    'table-column': attributes => {
      const count = repeatsOf(attributes, 'columns');
      noteSizes(sheet.widths, at.nextStyledColumn, count, attributes, 'column-width');
      at.nextStyledColumn += count;
    },
    'table-row': attributes => {
      const count = repeatsOf(attributes, 'rows');
      noteSizes(sheet.heights, at.nextRow, count, attributes, 'row-height');
      Object.assign(at, { row: at.nextRow, nextRow: at.nextRow + count, nextColumn: 0 });
    },
    'table-cell': onCell,
    'covered-table-cell': onCell,
    frame: attributes => {
      frame = { ...attributes, row: at.row, column: at.column };
    },
    // A frame may offer its picture in several formats, and a chart has a preview that is no photo.
    image: ({ href }) => {
      if (frame && !href?.includes('ObjectReplacements'))
        sheet.frames.push({ ...frame, path: href });
      frame = undefined;
    },
  };
  walkXml(parts.textOf('content.xml'), {
    onOpen: (name, attributes) => handlers[name]?.(attributes),
  });
  return name => (sheets.has(name) ? withPicturesPlaced(sheets.get(name)) : {});
};
