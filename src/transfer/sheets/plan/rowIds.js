const UUID = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/i;

/** Only a UUID is taken for one of ours: any two sheets may each have an item number 3. */
export const isPieceId = cell => cell?.length === 36 && UUID.test(cell);

const asUuid = hex =>
  `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;

const contentOf = cells => cells.filter(Boolean).join('\x1f');

/**
 * Returns a function that gives each row of one sheet its piece's id, the same on every import and
 * every device. A row without an id of ours gets one from its cells and from how often those cells
 * came before, so nine equal rows are nine pieces, and rows added later leave the others alone.
 * `isCopy` marks a second row with one id and the very same cells.
 */
export const createRowIds = sha256 => {
  const timesSeen = new Map();
  const firstRowWith = new Map();
  return (cells, idCell) => {
    if (idCell && isPieceId(idCell)) {
      const id = idCell.toLowerCase();
      const first = firstRowWith.get(id);
      if (!first) firstRowWith.set(id, cells);
      if (!first || contentOf(first) === contentOf(cells)) return { id, isCopy: !!first };
    }
    const hash = sha256(contentOf(cells));
    const times = timesSeen.get(hash) ?? 0;
    timesSeen.set(hash, times + 1);
    const id = asUuid(times === 0 ? hash : sha256(`${hash}${times}`));
    const isCopy = firstRowWith.has(id);
    firstRowWith.set(id, cells);
    return { id, isCopy };
  };
};

/** The id for a row whose piece was deleted. It too is the same on every device. */
export const nextIdAfter = (id, sha256) => asUuid(sha256(`after ${id}`));
