import { isPurged, recordKeyOf } from '../../../src/records';
import { selectAllRecords, selectDeviceId, selectLocal } from '../../../src/selectors';
import { isSameValue } from '../../../src/utilities';
import { describePlace, groupOf, placesOf } from './places';

const NOTHING = new Map();

const hasContent = record => !!record && !isPurged(record);

const isIn = (times, [at, deviceId]) => at <= times?.[deviceId];

const isMoved = (before = [], after = []) =>
  before.filter(key => after.includes(key)).some((key, at) => key !== after[at]);

/** The places that differ. A removed row is one place, and so is a row that is added at the end. */
export const changedPlaces = (before, after) => {
  const [was, now] = [hasContent(before) ? placesOf(before) : NOTHING, placesOf(after)];
  return [...new Set([...was.keys(), ...now.keys()])].filter(place => {
    if (isSameValue(was.get(place), now.get(place))) return false;
    const { row, isRow, isOrder } = describePlace(after.type, place);
    if (isOrder) return isMoved(was.get(place), now.get(place));
    return !row || isRow || now.has(row);
  });
};

/** Where a merge and an edit come in one step, only the new stamp tells which places were edited. */
const stampedPlaces = (before, record, deviceId) => {
  const names = Object.entries(record.stamps ?? {})
    .filter(([, [time, id]]) => id === deviceId && time > (before?.seen[deviceId] ?? 0))
    .map(([name]) => name);
  const isInNamedRow = place => names.includes(describePlace(record.type, place).row);
  return [...new Set([...names, ...[...placesOf(record).keys()].filter(isInNamedRow)])];
};

const recordKeysIn = text =>
  new Set(
    text
      .split('\n')
      .filter(line => line.startsWith('{"records"'))
      .flatMap(line => JSON.parse(line).records)
      .map(recordKeyOf)
  );

/**
 * What the owner did, and what each phone knew at the time. Knowledge follows the files that a
 * phone sends and merges, so the ledger needs none of the merge's rules to say what was seen.
 *
 * Each of `entries` has the `key` of its record, the entries that its phone `knew`, and a `kind`:
 * - 'edit', 'creation' or 'import': a `value` was written in a `place` at a `time`;
 * - 'clearing': deleting a label blanked that place;
 * - 'erasure': the entries that it `covers` were given up;
 * - 'settling': a conflict `copy` was chosen or dismissed.
 */
export const createLedger = () => {
  const entries = [];
  const knowledgeInFile = new Map();
  const seenAtWrite = new Map();

  const add = (phone, added) => {
    entries.push(...added);
    Object.assign(phone, { known: new Set([...phone.known, ...added]) });
    return added;
  };

  /** A row that comes back takes its place in the list again, and its blank fields too. */
  const placesOfReturningRows = (phone, after, places) => {
    const earlier = [...phone.known].filter(({ key }) => key === recordKeyOf(after));
    return places.flatMap(place => {
      const { isRow, list } = describePlace(after.type, place);
      const own = isRow && placesOf(after).has(place) && earlier.filter(({ row }) => row === place);
      return own?.length > 0
        ? [list.key, ...(list.fields ?? []).map(part => `${place}/${groupOf(part)}`)]
        : [];
    });
  };

  /** An edit that sync made after one file did not know what the cycle's later files brought. */
  const knownInCycleAt = (phone, after, time) => {
    const key = recordKeyOf(after);
    const seen = seenAtWrite.get(`${key}/${time}`);
    if (!seen) return phone.known;
    const cameLater = entry =>
      entry.key === key && entry.time && isIn(after.seen, entry.time) && !isIn(seen, entry.time);
    return new Set([...phone.known].filter(entry => !cameLater(entry)));
  };

  const writesTo = (phone, before, after, step) => {
    const deviceId = phone.app.select(selectDeviceId);
    const key = recordKeyOf(after);
    const isNew = !step.isMerging && !hasContent(before);
    // The first amount fixes the currency without changing it.
    const isStampNeeded = step.isMerging || (!isNew && after.type === 'setting');
    const changed = isStampNeeded
      ? stampedPlaces(before, after, deviceId)
      : changedPlaces(before, after);
    const returning = isNew || step.isMerging ? [] : placesOfReturningRows(phone, after, changed);
    // Making a record anew also undoes its deletion.
    const places = new Set([...changed, ...returning, ...(isNew && before ? ['deleted'] : [])]);
    const kindOf = ({ field }, value) => {
      if (isNew) return step.isImport ? 'import' : 'creation';
      return step.clearsLabel && field?.labelType && !value ? 'clearing' : 'edit';
    };
    return [...(places.size > 0 ? places : ['nothing'])].map(place => {
      const [description, value] = [describePlace(after.type, place), placesOf(after).get(place)];
      const ownStamp = step.isMerging
        ? (after.stamps?.[place] ?? after.stamps?.[description.row])
        : null;
      const time = [ownStamp?.[0] ?? after.seen[deviceId], deviceId];
      return {
        ...description,
        key,
        place,
        value,
        kind: kindOf(description, value),
        time,
        isDirect: step.target === key && !step.isMerging,
        knew: step.isMerging
          ? knownInCycleAt(phone, after, time)
          : (step.knewAt?.(key, place) ?? phone.known),
      };
    });
  };

  return {
    entries,

    /**
     * Notes what this phone has written since the last call, and gives those entries. `step` says
     * what was done: its `target` record, and whether it `isImport`, `isMerging` or `clearsLabel`.
     * An Undo gives the entries that it `undoes`, and a form what it `knewAt(key, place)`.
     */
    observe: (phone, step = {}) => {
      const deviceId = phone.app.select(selectDeviceId);
      const records = phone.app.select(selectAllRecords);
      if (records === phone.observed) return [];
      Object.assign(phone, { observed: records });
      const added = records.flatMap(after => {
        const key = recordKeyOf(after);
        const before = phone.shown.get(key);
        if (before === after) return [];
        phone.shown.set(key, after);
        if (after.seen[deviceId] > (before?.seen[deviceId] ?? 0)) {
          return writesTo(phone, before, after, step);
        }
        if (step.isMerging || isSameValue(before?.erased, after.erased)) return [];
        const covers = (step.undoes ?? [...phone.known]).filter(entry => entry.key === key);
        return { key, kind: 'erasure', covers, knew: phone.known };
      });
      return added.length > 0 ? add(phone, added) : added;
    },

    /** Follows each commit of a cycle, until the function that it returns is called. */
    watchCycle: phone => {
      const deviceId = phone.app.select(selectDeviceId);
      return phone.app.store.subscribe(() =>
        phone.app.select(selectAllRecords).forEach(record => {
          if (record.updatedBy !== deviceId) return;
          const write = `${recordKeyOf(record)}/${[record.updatedAt, deviceId]}`;
          if (!seenAtWrite.has(write)) seenAtWrite.set(write, record.seen);
        })
      );
    },

    noteSettling: (phone, copy) =>
      add(phone, [{ key: recordKeyOf(copy.record), kind: 'settling', copy, knew: phone.known }]),

    noteUpload: (phone, name, text) => {
      if (!name.startsWith('state_')) return;
      const keys = recordKeysIn(text);
      const isInFile = ({ key, kind, copy }) =>
        kind === 'settling' ? text.includes(copy.id) : keys.has(key);
      knowledgeInFile.set(name, [...phone.known].filter(isInFile));
    },

    /** The phone now knows all that is in the files which it has merged. */
    noteMergedFiles: phone => {
      const names = phone.app.select(selectLocal, 'syncCursor')?.whole ?? [];
      if (names === phone.mergedNames) return;
      Object.assign(phone, { mergedNames: names });
      const news = names.flatMap(name => knowledgeInFile.get(name) ?? []);
      if (news.every(entry => phone.known.has(entry))) return;
      Object.assign(phone, { known: new Set([...phone.known, ...news]) });
    },

    /** A restore takes from its backup only the records that it merges, and deletes nothing. */
    noteRestored: (phone, knownInBackup) => {
      const isTaken = ({ key, kind, time, place, value, covers }) => {
        const record = phone.app.find(...key.split('/'));
        if (!record) return false;
        if (kind === 'settling') return true;
        if (covers) return covers.every(each => !each.time || isIn(record.erased, each.time));
        return isIn(record.seen, time) && !(place === 'deleted' && value && !record.deleted);
      };
      const known = new Set([...phone.known, ...[...knownInBackup].filter(isTaken)]);
      Object.assign(phone, { known });
    },
  };
};
