/**
 * A name merged down several rows is one piece. The later rows' stones and pictures join the first,
 * and their other cells go to its Notes. The first row's own cells stay as `firstCells`.
 */
export const joinContinuedRows = ({ rows, columns }, nameIndex) => {
  if (!rows.some(row => row.fromAbove?.[nameIndex])) return rows;
  const isOfStones = ({ field }) => field?.kind === 'gemstones' || field?.part === 'stones';
  const stoneIndexes = columns.filter(isOfStones).map(({ index }) => index);
  const joined = [];
  rows.forEach(row => {
    const first = joined.at(-1);
    if (!first || !row.fromAbove?.[nameIndex] || row.cells[nameIndex]) {
      joined.push(row);
      return;
    }
    const hasStone = stoneIndexes.some(index => row.cells[index]);
    const cells = first.cells.map((cell, index) =>
      hasStone && stoneIndexes.includes(index) ? `${cell}; ${row.cells[index] ?? ''}` : cell
    );
    const others = row.cells.flatMap((text, column) =>
      text && !stoneIndexes.includes(column) ? { column, text } : []
    );
    const pictures = [...(first.pictures ?? []), ...(row.pictures ?? [])];
    joined[joined.length - 1] = {
      ...first,
      cells: cells.map(cell => (/^[; ]+$/.test(cell) ? '' : cell)),
      firstCells: first.firstCells ?? first.cells,
      pictures: pictures[0] && pictures,
      notes: [...(first.notes ?? []), ...others, ...(row.notes ?? [])],
    };
  });
  return joined;
};
