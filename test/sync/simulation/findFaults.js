import { baseOf, cellsOf, coversAll, isPurged, recordKeyOf } from '../../../src/records';
import { selectAllRecords } from '../../../src/selectors';
import { readStateFile, writerOf } from '../../../src/sync';
import { groupInto, isSameValue } from '../../../src/utilities';
import { cellOf } from './ledger';

const placeOf = ({ id, cell }) => `${id} ${cell}`;

const endingOf = app => ({
  records: Object.fromEntries(app.select(selectAllRecords).map(each => [recordKeyOf(each), each])),
  conflicts: Object.fromEntries(app.conflicts().map(copy => [copy.id, copy])),
});

const findDivergence = apps => {
  const [first, ...others] = apps.map(endingOf);
  return ['records', 'conflicts'].flatMap(part =>
    others
      .flatMap(other =>
        Object.keys({ ...first[part], ...other[part] }).filter(
          key => !isSameValue(first[part][key], other[part][key])
        )
      )
      .map(key => `diverged: ${key}`)
  );
};

/** Whether every other write to the cell is one that this write knowingly followed. */
const isUnrivalled = (write, writes) => {
  const followed = new Set([write]);
  for (const each of followed) {
    const earlier = writes.find(({ name }) => name === each.over?.name);
    if (earlier) followed.add(earlier);
  }
  return followed.size === writes.length;
};

/** An edit of an imported piece loses to the real one's creation if a wrong clock dated that later. */
const isBeforeCreation = (write, piece) =>
  write.isOnImport && !!piece && write.stamp[0] <= baseOf(piece)[0];

const judgeCell = (writes, app, ledger) => {
  const [{ id, cell }] = writes;
  const piece = app.find('jewelry', id);
  const ending = piece && !isPurged(piece) ? cellOf(piece, cell) : { value: 'gone' };
  const isHere = each => placeOf(each) === placeOf({ id, cell });
  const copies = app.conflicts().filter(copy => isHere({ id: copy.record.id, cell: copy.cell }));
  const kept = [ending.value, ...copies.map(copy => cellsOf(copy.record).get(cell))];
  const givenUp = [
    ...writes.flatMap(write => write.over ?? []),
    ...ledger.settled.concat(ledger.cleared).filter(isHere),
  ];
  const isRewritten = ledger.rewrittenIds.has(id);

  return writes.flatMap(write => {
    const isItsValue = value => isSameValue(value, write.value);
    if (write.mayBeLost || write.isErased) return [];
    if (ending.name === write.over?.name && !isRewritten && !ledger.erasedIds.has(id)) {
      return `rolled back: ${write.name}`;
    }
    if (isItsValue(ending.value) || givenUp.some(({ name }) => name === write.name)) return [];
    const mayBeCopy = isRewritten || isBeforeCreation(write, piece);
    if (!mayBeCopy && isUnrivalled(write, writes)) return `not on the piece: ${write.name}`;
    // A deletion that loses leaves the piece, and one that wins leaves it in Recently deleted.
    const isSafe = cell === 'deleted' || kept.some(isItsValue);
    return isSafe || givenUp.some(({ value }) => isItsValue(value)) ? [] : `lost: ${write.name}`;
  });
};

const judgePiece = async (writes, apps) => {
  const [{ id }] = writes;
  const piece = apps[0].find('jewelry', id);
  const standing = writes.filter(write => !write.mayBeLost && !write.isErased);
  if (standing.length === 0 || !piece) return [];
  const faults = [];
  if (piece.deleted && !writes.some(write => write.cell === 'deleted' && write.value)) {
    faults.push(`removed though nobody deleted it: ${id}`);
  }
  const location = piece.locationId && apps[0].find('location', piece.locationId);
  if (location?.deleted && !isPurged(location)) faults.push(`in a deleted location: ${id}`);

  const added = standing.filter(write => !write.over?.value).map(write => write.value?.fileName);
  const removed = writes.map(write => write.over?.value?.fileName);
  for (const app of apps) {
    const files = await app.device.photos.list();
    piece.photos
      ?.map(photo => photo.fileName)
      .filter(name => added.includes(name) && !removed.includes(name) && !files.includes(name))
      .forEach(name => faults.push(`file missing: ${name}`));
  }
  return faults;
};

/** Judges the end of a history by the ledger of what she meant, and not by the merge's own rules. */
export const findFaults = async (apps, ledger) => {
  const faults = findDivergence(apps);
  groupInto(ledger.writes, placeOf).forEach(writes =>
    faults.push(...judgeCell(writes, apps[0], ledger))
  );
  for (const writes of groupInto(ledger.writes, write => write.id).values()) {
    faults.push(...(await judgePiece(writes, apps)));
  }
  const settledIds = ledger.settled.filter(each => !each.mayBeLost).map(each => each.copyId);
  if (apps[0].conflicts().some(({ id }) => settledIds.includes(id))) faults.push('copy is back');
  return [...new Set(faults)];
};

/** A device that says it is synced must have all that the cloud has, and the cloud all of its own. */
export const findFalseClaims = async app => {
  if (app.phase() !== 'done') return [];
  const inCloud = [];
  for (const [name, text] of app.cloud.account) {
    const file = writerOf(name) && (await readStateFile(name, text, app.device.hashing.sha256));
    inCloud.push(...(file?.records ?? []));
  }
  const versions = groupInto(inCloud, recordKeyOf);
  const isSent = record => versions.get(recordKeyOf(record))?.some(v => isSameValue(v, record));
  const isRead = ({ type, id, seen }) => coversAll(app.find(type, id)?.seen ?? {}, seen);
  return [
    ...(app.select(selectAllRecords).every(isSent) ? [] : ['said synced with an edit unsent']),
    ...(inCloud.every(isRead) ? [] : ['said synced with an edit unread']),
  ];
};
