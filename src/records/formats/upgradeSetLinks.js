// In format 2 each piece of a set listed the others as `goesWithIds`. In format 3 each names the set.

const isLinkCell = name => name.split('/')[0] === 'goesWithIds';

const linkStampsOf = piece =>
  Object.entries(piece.stamps ?? {}).flatMap(([name, stamp]) => (isLinkCell(name) ? [stamp] : []));

const laterStamp = (a, b) => (b[0] > a[0] || (b[0] === a[0] && b[1] > a[1]) ? b : a);

/** The name of each linked piece's set, which is the lowest id in it. */
const setNamesOf = pieces => {
  // A piece that was taken out of its set stays out, even if another still links to it.
  const leftIds = new Set(
    pieces
      .filter(piece => !piece.goesWithIds?.length && linkStampsOf(piece).length > 0)
      .map(piece => piece.id)
  );
  const neighbours = new Map();
  const link = (from, to) => neighbours.set(from, (neighbours.get(from) ?? new Set()).add(to));
  pieces.forEach(({ id, goesWithIds = [] }) =>
    goesWithIds
      .filter(other => !leftIds.has(other))
      .forEach(other => {
        link(id, other);
        link(other, id);
      })
  );

  const names = new Map();
  [...neighbours.keys()].sort().forEach(lowest => {
    if (names.has(lowest)) return;
    const members = new Set([lowest]);
    members.forEach(id => {
      names.set(id, lowest);
      neighbours.get(id).forEach(other => members.add(other));
    });
  });
  return names;
};

const withSetName = (piece, name) => {
  const linkStamps = linkStampsOf(piece);
  if (!name && !piece.goesWithIds && linkStamps.length === 0) return piece;
  const { goesWithIds, stamps, ...rest } = piece;
  const kept = Object.entries(stamps ?? {}).filter(([cell]) => !isLinkCell(cell));
  if (linkStamps.length > 0) kept.push(['setIds', linkStamps.reduce(laterStamp)]);
  return {
    ...rest,
    ...(name && { setIds: [name] }),
    ...(kept.length > 0 && { stamps: Object.fromEntries(kept) }),
  };
};

/** Gives each piece among these valid records its `setIds`, under the latest stamp of its links. */
export const upgradeSetLinks = records => {
  const isPiece = record => record.type === 'jewelry';
  const names = setNamesOf(records.filter(isPiece));
  return records.map(record =>
    isPiece(record) ? withSetName(record, names.get(record.id)) : record
  );
};
