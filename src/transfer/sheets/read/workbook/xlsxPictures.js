import { utils } from '@e965/xlsx';

import { createAxis } from './grid';
import { findAll, findFirst, parseXml } from './xml';

const EMU_PER_POINT = 12700;
const USUAL_ROW_POINTS = 15;
const USUAL_COLUMN_CHARACTERS = 9.14;
const POINTS_PER_CHARACTER = 5.25;
const LAST_COLUMN = 16384;
const WORKBOOK_PATH = 'xl/workbook.xml';
// A sheet can be huge, so only the tags that place pictures are parsed.
const PLACING_TAGS = /<(?:\w+:)?(?:(?:row|col|sheetFormatPr|drawing)\s|c\s[^>]*\bvm=)[^>]*>/g;

const isHidden = ({ hidden }) => hidden === '1' || hidden === 'true';

const attributesOfAll = (sheet, name) => findAll(sheet, name).map(({ attributes }) => attributes);

const axesOf = sheet => {
  const [usual = {}] = attributesOfAll(sheet, 'sheetFormatPr');
  const heights = new Map();
  attributesOfAll(sheet, 'row').forEach((row, at) => {
    if (row.ht || isHidden(row)) heights.set((row.r ?? at + 1) - 1, isHidden(row) ? 0 : +row.ht);
  });
  const widths = new Map();
  attributesOfAll(sheet, 'col').forEach(column => {
    const width = isHidden(column) ? 0 : column.width * POINTS_PER_CHARACTER;
    const last = width >= 0 ? Math.min(column.max, LAST_COLUMN) : 0;
    for (let at = column.min - 1; at < last; at += 1) widths.set(at, width);
  });
  const usualWidth = (+usual.defaultColWidth || USUAL_COLUMN_CHARACTERS) * POINTS_PER_CHARACTER;
  return {
    rows: createAxis(heights, +usual.defaultRowHeight || USUAL_ROW_POINTS),
    columns: createAxis(widths, usualWidth),
  };
};

/** An anchor gives two corners, or one and a size. A corner is in a cell, or measured from the top. */
const lineUnder = (anchor, axis, lineName, coordinate) => {
  const child = name => anchor.children.find(each => each.name === name);
  const numberIn = (corner, name) => Number(findFirst(corner, name)?.text ?? 0);
  const distanceOf = corner =>
    axis.startOf(numberIn(corner, lineName)) + numberIn(corner, `${lineName}Off`) / EMU_PER_POINT;
  const pointsIn = (name, key) => (child(name)?.attributes[key] ?? 0) / EMU_PER_POINT;

  const start = child('from') ? distanceOf(child('from')) : pointsIn('pos', coordinate);
  const end = child('to') ? distanceOf(child('to')) : start + pointsIn('ext', `c${coordinate}`);
  return axis.lineHoldingMostOf(start, Math.max(end, start + 1), numberIn(child('from'), lineName));
};

const pathOfPicture = (picture, targets) =>
  targets.get(findFirst(picture, 'blip')?.attributes.embed);

const picturesOverCells = (parts, sheetPath, sheet) => {
  const path = parts.targetsOf(sheetPath).get(attributesOfAll(sheet, 'drawing')[0]?.id);
  if (!path) return [];
  const [targets, { rows, columns }] = [parts.targetsOf(path), axesOf(sheet)];
  const anchors = findAll(parts.xmlOf(path), 'twoCellAnchor', 'oneCellAnchor', 'absoluteAnchor');
  return anchors.flatMap(anchor =>
    findAll(anchor, 'pic').map(picture => ({
      row: lineUnder(anchor, rows, 'row', 'y'),
      column: lineUnder(anchor, columns, 'col', 'x'),
      path: pathOfPicture(picture, targets),
    }))
  );
};

/** Excel's "Place in cell": a cell's `vm` leads through four tables to the path of its picture. */
const pathsByValueNumber = parts => {
  const metadata = parts.xmlOf('xl/metadata.xml');
  const richValueIndexes = attributesOfAll(metadata, 'rvb').map(({ i }) => i);
  const richValues = findAll(parts.xmlOf('xl/richData/rdrichvalue.xml'), 'rv');
  const structures = findAll(parts.xmlOf('xl/richData/rdrichvaluestructure.xml'), 's');
  const references = attributesOfAll(parts.xmlOf('xl/richData/richValueRel.xml'), 'rel');
  const targets = parts.targetsOf('xl/richData/richValueRel.xml');
  return attributesOfAll(findFirst(metadata, 'valueMetadata'), 'rc').map(({ v }) => {
    const value = richValues[richValueIndexes[v]];
    const keys = attributesOfAll(structures[value?.attributes.s], 'k');
    const at = keys.findIndex(({ n }) => n === '_rvRel:LocalImageIdentifier');
    return targets.get(references[value?.children[at]?.text]?.id);
  });
};

/** WPS Office places a picture in a cell by the formula `DISPIMG("<name>")`. */
const pathsByPictureName = parts => {
  const targets = parts.targetsOf('xl/cellimages.xml');
  return new Map(
    findAll(parts.xmlOf('xl/cellimages.xml'), 'pic').map(picture => [
      findFirst(picture, 'cNvPr')?.attributes.name,
      pathOfPicture(picture, targets),
    ])
  );
};

/**
 * For an .xlsx file, a function from a sheet's name to `{ pictures, pathOfNamedPicture }`. A picture
 * is `{ row, column, path, isInCell }`.
 */
export const readXlsxPictures = parts => {
  if (parts.picturePaths.length === 0) return () => ({});
  const sheetPaths = parts.targetsOf(WORKBOOK_PATH);
  const sheets = attributesOfAll(parts.xmlOf(WORKBOOK_PATH), 'sheet');
  const [inCellPaths, namedPaths] = [pathsByValueNumber(parts), pathsByPictureName(parts)];

  return sheetName => {
    const path = sheetPaths.get(sheets.find(({ name }) => name === sheetName)?.id) ?? '';
    const tags = parts.textOf(path)?.match(PLACING_TAGS) ?? [];
    const sheet = parseXml(tags.map(tag => tag.replace(/\/?>$/, '/>')).join(''));
    const inCells = attributesOfAll(sheet, 'c').flatMap(({ r: address = 'A1', vm }) => {
      const { r: row, c: column } = utils.decode_cell(address);
      return inCellPaths[vm - 1] ? { row, column, path: inCellPaths[vm - 1], isInCell: true } : [];
    });
    return {
      pictures: [...inCells, ...picturesOverCells(parts, path, sheet)],
      pathOfNamedPicture: name => namedPaths.get(name),
    };
  };
};
