import { selectPieces } from '../../../src/selectors';
import { readStateFile, writerOf } from '../../../src/sync';
import { isSameValue } from '../../../src/utilities';

const idsOf = conflicts => conflicts.map(({ id }) => id).sort();

/**
 * Judges the end of a history by its own ledger, and not by the merge rule's `seen`. Each change in
 * `ledger` is `{ id, version, madeOn, isDelete }`, where `madeOn` is the version that the owner had
 * before her. `settled` holds the versions that she restored or dismissed as conflict copies.
 */
export const findFaults = ({ apps, ledger, settled, versionOf }) => {
  const faults = [];
  const replaced = new Set(ledger.map(change => change.madeOn));
  const [first] = apps;

  new Set(ledger.map(change => change.id)).forEach(id => {
    // Each device purges a tombstone's content by its own clock.
    const endings = apps
      .map(app => app.find('jewelry', id))
      .map(record => (record?.deleted ? versionOf(record) : record));
    if (!endings.every(ending => isSameValue(ending, endings[0]))) faults.push(`diverged: ${id}`);

    const final = first.find('jewelry', id);
    if (!final || !replaced.has(versionOf(final))) return;
    const wasDeleted = ledger.some(change => change.id === id && change.isDelete);
    faults.push(`${wasDeleted && !final.deleted ? 'back from deletion' : 'rolled back'}: ${id}`);
  });

  if (!apps.every(app => isSameValue(idsOf(app.conflicts()), idsOf(first.conflicts())))) {
    faults.push('diverged: conflict copies');
  }

  const copies = first.conflicts().map(({ record }) => record);
  if (copies.some(copy => settled.has(versionOf(copy)))) faults.push('settled copy is back');

  // Two devices may restore the same copy, so the words count and not only the version.
  const wasSeenOff = ({ version }) => replaced.has(version) || settled.has(version);
  ledger.forEach(change => {
    const { id, notes, isRestore } = change;
    const twins = isRestore ? ledger.filter(each => each.isRestore && each.notes === notes) : [];
    if (change.isDelete || [change, ...twins].some(wasSeenOff)) return;
    const kept = [first.find('jewelry', id), ...copies];
    if (!kept.some(record => record?.notes === notes)) faults.push(`lost: ${notes} on ${id}`);
  });
  return faults;
};

/** A device that says it is synced must have all that the cloud has, and the cloud all of its own. */
export const findFalseClaims = async (app, versionOf) => {
  if (app.phase() !== 'done') return [];
  const inCloud = [];
  for (const [name, text] of app.cloud.account) {
    const file = writerOf(name) && (await readStateFile(name, text, app.device.hashing.sha256));
    inCloud.push(...(file?.records ?? []));
  }
  const versions = new Set(inCloud.map(versionOf));
  const isUnsent = piece => !versions.has(versionOf(piece));
  const isUnread = ({ type, id, updatedAt }) => !(app.find(type, id)?.updatedAt >= updatedAt);
  return [
    ...(app.select(selectPieces).some(isUnsent) ? ['said synced with an edit unsent'] : []),
    ...(inCloud.some(isUnread) ? ['said synced with an edit unread'] : []),
  ];
};
