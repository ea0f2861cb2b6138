import { isKeptWhenDeleted, isPurged } from '../../../src/records';
import { compareAscending, groupInto, isSameValue } from '../../../src/utilities';
import { describePlace, placesOf } from './places';

const isEdit = ({ kind }) => kind === 'edit';
const isRemoval = ({ isRow, value }) => isRow && !value;
const isDeletion = ({ place, value }) => place === 'deleted' && value;
const areApart = (a, b) => a !== b && !a.knew.has(b) && !b.knew.has(a);
const byTime = ({ time: a }, { time: b }) => a[0] - b[0] || compareAscending(a[1], b[1]);

/** The writes to one place that nobody knowingly wrote over. */
const standing = writes =>
  writes.filter(
    write =>
      !writes.some(other => ['edit', 'clearing'].includes(other.kind) && other.knew.has(write))
  );

const isCopyOf = ({ cell, record }, { place, row, value }) =>
  (cell === place || cell === row) && isSameValue(placesOf(record).get(place), value);

/** The rows that the latest reordering named, and that nobody ever removed, are in its order. */
const judgeOrder = (writes, ending, { all, isErased }) => {
  const latest = writes.filter(isEdit).sort(byTime).at(-1);
  if (!latest || isErased(latest)) return [];
  const stayed = key => !all.some(each => isRemoval(each) && each.row === `${latest.place}/${key}`);
  const isInBoth = key => stayed(key) && latest.value.includes(key) && ending?.includes(key);
  const isRight = isSameValue((ending ?? []).filter(isInBoth), latest.value.filter(isInBoth));
  return isRight ? [] : 'is in an older order';
};

/** Every standing write is shown or is in a copy, and the latest edit is the one that is shown. */
const judgeValue = (writes, ending, { all, isErased, copies, areTwins }) => {
  const [{ place, row, isRow, isBookkeeping, field }] = writes;
  const removals = isRow ? [] : all.filter(each => isRemoval(each) && each.row === row);
  const candidates = standing(writes);
  const isShown = ({ value }) => isSameValue(value, ending);

  // The owner gave up a value by writing over it or removing its row, whichever write of it was seen.
  const givenUp = writes.filter(
    write => !candidates.includes(write) || removals.some(removal => removal.knew.has(write))
  );
  const isKept = write =>
    isShown(write) ||
    givenUp.some(({ value }) => isSameValue(value, write.value)) ||
    areTwins(field, write.value, writes) ||
    copies.some(copy => isCopyOf(copy, write)) ||
    (!write.value && removals.length > 0);
  const mustBeKept = write =>
    !isErased(write) && (isEdit(write) || write.value) && !isBookkeeping && place !== 'deleted';
  const lost = candidates.filter(mustBeKept).find(write => !isKept(write));
  if (lost) return `lost ${JSON.stringify(lost.value)}`;

  // Erasing, removing a row and deleting a label each drop values that might have won.
  const isOpen =
    removals.length > 0 ||
    field?.kind === 'idSet' ||
    writes.some(write => write.kind === 'clearing' || isErased(write));
  if (isOpen) return [];
  const latest = writes.filter(isEdit).sort(byTime).at(-1);
  const isRight = latest ? isShown(latest) : candidates.some(isShown);
  return isRight ? [] : `shows ${JSON.stringify(ending)} and not its latest value`;
};

/** Equal amounts may be in different currencies. */
const mayDiffer = (a, b) => !isSameValue(a, b) || Object.values(a ?? {}).some(each => each.amounts);

/** A copy is needed only if its value lost to one that was written without sight of it. */
const isNeeded = (copy, all) => {
  const { row, isRow, isOrder, isBookkeeping } = describePlace(copy.record.type, copy.cell);
  if (isOrder || isBookkeeping) return false;
  if (copy.cell === 'deleted') {
    return all.some(
      write =>
        write.place === 'deleted' &&
        all.some(other => other !== write && !write.knew.has(other) && !other.knew.has(write))
    );
  }
  const isThere = write => write.place === copy.cell || (isRow && write.row === row);
  const rivals = all.filter(write => write.place === copy.cell || write.place === row);
  const losers = all.filter(write => isThere(write) && (isRow || isCopyOf(copy, write)));
  return losers.some(loser =>
    rivals.some(
      rival =>
        (isEdit(loser) ? areApart(loser, rival) : rival !== loser && !rival.knew.has(loser)) &&
        (rival.place !== loser.place || mayDiffer(rival.value, loser.value))
    )
  );
};

/** A record that was deleted without sight of an edit has asked the owner about it. */
const judgeDeletion = (record, { all, isErased, copies }) => {
  const deletions = all.filter(isDeletion);
  if (deletions.length === 0) return 'is deleted, though nobody deleted it';
  // An edit that lost its place or its row is in a copy of that instead.
  const isOutdone = write =>
    all.some(
      other =>
        [write.place, write.row].includes(other.place) && isEdit(other) && byTime(other, write) > 0
    );
  const isMissed = write =>
    !isOutdone(write) &&
    !all.some(other => other !== write && isRemoval(other) && other.row === write.row) &&
    write.isDirect &&
    !write.isBookkeeping &&
    !write.isOrder &&
    write.field &&
    !isErased(write) &&
    deletions.every(deletion => areApart(deletion, write));
  const hasAsked = copies.some(({ cell }) => cell === 'deleted');
  return isKeptWhenDeleted(record.type) && all.some(isMissed) && !hasAsked
    ? 'was deleted over an unseen edit without a question'
    : [];
};

/**
 * Judges one record at the end of a history by its ledger `entries`. `copies` are its conflict
 * copies that remain or were settled, and `everCopied` and `everWritten` include what a reset phone had not sent.
 */
export const judgeRecord = (record, entries, { copies, everCopied, everWritten, areTwins }) => {
  const erased = new Set(entries.flatMap(({ covers = [] }) => covers));
  const all = entries.filter(({ place }) => place);
  const context = { all, copies, areTwins, isErased: write => erased.has(write) };

  // An imported gemstone or appraisal takes the id of the real one, so the ledger cannot follow it.
  const importedLists = all.filter(({ kind, list }) => kind === 'import' && list?.pairedBy);
  const isFollowed = place => !importedLists.some(({ list }) => place.split('/')[0] === list.key);
  const faults = everCopied
    .filter(copy => isFollowed(copy.cell) && !isNeeded(copy, everWritten))
    .map(copy => `has a needless copy of ${copy.cell}`);

  const isAllErased = all.length > 0 && all.every(context.isErased);
  if (isPurged(record))
    return isAllErased ? faults : [...faults, 'was erased with an unseen write'];
  if (isAllErased) return [...faults, 'is back after it was erased'];

  groupInto(all, ({ place }) => place).forEach((writes, place) => {
    if (!isFollowed(place) || place === 'nothing') return;
    const judge = writes[0].isOrder ? judgeOrder : judgeValue;
    const found = [judge(writes, placesOf(record).get(place), context)].flat();
    faults.push(...found.map(fault => `${place} ${fault}`));
  });
  return faults.concat(record.deleted ? judgeDeletion(record, context) : []);
};
