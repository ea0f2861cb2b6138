import { fileNamesOf, isPurged, LABEL_TYPES, recordKeyOf } from '../../../src/records';
import { selectAllRecords, selectLocal } from '../../../src/selectors';
import { groupInto, isSameValue } from '../../../src/utilities';
import { judgeRecord } from './judgeRecord';

const WORD = /word\d+x/g;

const keyOfCopy = ({ record }) => recordKeyOf(record);
const wordsIn = value => JSON.stringify(value ?? null).match(WORD) ?? [];

const endingOf = ({ app }) =>
  new Map([
    ...app.select(selectAllRecords).map(record => [recordKeyOf(record), record]),
    ...app.conflicts().map(({ id, record }) => [`copy ${id}`, record]),
  ]);

const findDivergence = phones => {
  const [first, ...others] = phones.map(endingOf);
  return others.flatMap(other =>
    [...first.keys(), ...other.keys()]
      .filter(key => !isSameValue(first.get(key), other.get(key)))
      .map(key => `diverged: ${key}`)
  );
};

/** Two labels that ever had one name count as one, so a piece's move between them is no loss. */
const twinTestOf = entries => {
  const names = entries.filter(({ place }) => place === 'name');
  const namesOf = key => names.filter(entry => entry.key === key).map(({ value }) => value?.name);
  return (field, value, writes) => {
    if (!field?.labelType || !value) return false;
    const keyOf = each => `${field.labelType}/${each?.[field.key]}`;
    const own = namesOf(keyOf(value));
    return writes.some(
      other =>
        keyOf(other.value) !== keyOf(value) &&
        namesOf(keyOf(other.value)).some(name => own.includes(name))
    );
  };
};

/** The words that only erased records had are on no phone, and in no file of the cloud. */
const findErasedWords = ({ phones, account, ledger }) => {
  const [{ app }] = phones;
  const isGone = ({ key }) => {
    const record = app.find(...key.split('/'));
    return !!record && isPurged(record);
  };
  const kept = new Set(
    ledger.entries.flatMap(entry => (isGone(entry) ? [] : wordsIn(entry.value)))
  );
  const erased = ledger.entries
    .filter(isGone)
    .filter(({ key }) => !LABEL_TYPES.includes(key.split('/')[0]))
    .flatMap(({ value }) => wordsIn(value))
    .filter(word => !kept.has(word));
  if (erased.length === 0) return [];

  // A stored file's name is no content. It stays in the notes of what is yet to be removed.
  const isIn = text => word => new RegExp(`${word}(?!\\.)`).test(text);
  const cloudText = [...account.values()].filter(each => typeof each === 'string').join();
  const phoneText = JSON.stringify(
    phones.map(phone => [[...endingOf(phone).values()], phone.app.store.getState().local])
  );
  return [
    ...erased.filter(isIn(cloudText)).map(word => `erased ${word} is in the cloud`),
    ...erased.filter(isIn(phoneText)).map(word => `erased ${word} is on a phone`),
  ];
};

/** A file that a record names is on every phone, unless it was given up and no phone still has it. */
const findMissingFiles = ({ phones, files, ledger }, record) => {
  const entries = ledger.entries.filter(({ key }) => key === recordKeyOf(record));
  const wasGivenUp = name => {
    const rows = entries.filter(({ value }) => value?.fileName === name).map(({ row }) => row);
    const removes = ({ kind, isRow, row, value }) =>
      kind === 'erasure' || (isRow && !value && rows.includes(row));
    return files.mayBeLost.has(name) || entries.some(removes);
  };
  return fileNamesOf(record).flatMap(name => {
    const holders = phones.filter(({ parts }) => parts.files.has(name)).length;
    const isRight = holders === phones.length || (holders === 0 && wasGivenUp(name));
    return isRight ? [] : `lacks its file ${name}`;
  });
};

/** Judges the end of a history by the ledger of what the owner did. */
export const findFaults = world => {
  const { phones, ledger, copies } = world;
  const [{ app, known }] = phones;
  // What only a reset phone knew is gone with it.
  const entries = ledger.entries.filter(entry => known.has(entry));
  const settled = entries.flatMap(({ copy }) => copy ?? []);
  const [entriesByKey, allEntriesByKey] = [entries, ledger.entries].map(list =>
    groupInto(list, ({ key }) => key)
  );
  const copiesByKey = groupInto([...app.conflicts(), ...settled], keyOfCopy);
  const everCopiedByKey = groupInto([...copies.values()], keyOfCopy);
  const areTwins = twinTestOf(ledger.entries);

  const faults = [...findDivergence(phones), ...findErasedWords(world)];
  entriesByKey.forEach((own, key) => {
    const record = app.find(...key.split('/'));
    const found = record
      ? judgeRecord(record, own, {
          copies: copiesByKey.get(key) ?? [],
          everCopied: everCopiedByKey.get(key) ?? [],
          everWritten: allEntriesByKey.get(key).filter(({ place }) => place),
          areTwins,
        }).concat(findMissingFiles(world, record))
      : ['is missing'];
    const location = record?.locationId && app.find('location', record.locationId);
    if (location?.deleted && !isPurged(location)) found.push('is in a deleted location');
    faults.push(...found.map(fault => `${key} ${fault}`));
  });
  if (app.conflicts().some(({ id }) => settled.some(copy => copy.id === id))) {
    faults.push('a settled copy is back');
  }
  const isStuck = ({ app: each }) =>
    each.report().outcome !== 'done' || each.report().isFileWaiting;
  if (phones.some(isStuck)) faults.push('sync is stuck');
  return faults;
};

/** A phone that says it is synced has merged every file, and its own files hold all that it has. */
export const findFalseClaims = ({ app }, { account }) => {
  if (app.phase() !== 'done') return [];
  const ownPrefix = `state_${app.select(selectLocal, 'deviceId')}_`;
  const { whole } = app.select(selectLocal, 'syncCursor');
  const names = [...account.keys()].filter(name => name.startsWith('state_'));
  const sent = names
    .filter(name => name.startsWith(ownPrefix))
    .flatMap(name => account.get(name).split('\n'))
    .flatMap(line => JSON.parse(line).records ?? []);
  const isErasedHere = record => !isPurged(record) && isPurged(app.find(record.type, record.id));
  const versions = groupInto(sent, recordKeyOf);
  const isSent = record =>
    versions.get(recordKeyOf(record))?.some(each => isSameValue(each, record));
  return [
    ...(app.select(selectAllRecords).every(isSent) ? [] : ['said synced with an edit unsent']),
    ...(sent.some(isErasedHere) ? ['said synced with erased content in its files'] : []),
    ...(names.every(name => whole.includes(name)) ? [] : ['said synced with a file unread']),
  ];
};
