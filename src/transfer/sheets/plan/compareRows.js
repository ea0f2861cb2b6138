import { isUndone } from '../../../records';
import { contentNameOf, forEachSlice, inChunks, letScreenDraw } from '../../../utilities';
import { matchRows } from '../memory/matchRows';
import { changesFor } from '../memory/rowChanges';
import { nextIdAfter } from './rowIds';

/** The answer for a row that is none of the stored pieces. */
export const AS_NEW = 'new';

const PICTURES_PER_SLICE = 10;
const namesByPicture = new WeakMap();

/** The id of the answer that says which piece a row is. */
export const matchIdOf = row => `match/${row.id}`;

/* eslint-disable no-param-reassign -- Rows are completed in place: there may be 50,000 of them. */

/** Gives rows the `photoNames` under which their pictures would be stored, and maps those to the pictures. */
export const namePictures = async (rows, { sha256, onRowsRead }) => {
  const withPictures = rows.filter(({ pictures }) => pictures);
  for (const slice of inChunks(withPictures, PICTURES_PER_SLICE)) {
    for (const picture of slice
      .flatMap(row => row.pictures)
      .filter(one => !namesByPicture.has(one))) {
      const bytes = await picture.read().catch(() => undefined);
      namesByPicture.set(picture, bytes && contentNameOf(sha256(bytes), '.jpg'));
    }
    slice.forEach(row => {
      row.photoNames = [...new Set(row.pictures.map(one => namesByPicture.get(one)))].filter(
        Boolean
      );
    });
    onRowsRead(slice.length);
    await letScreenDraw();
  }
  return new Map(
    withPictures.flatMap(row => row.pictures.map(one => [namesByPicture.get(one), one]))
  );
};

/** The user's own word on which piece a row is outranks the comparison, also for other rows. */
const withAnswers = (matches, rows, { questions, findPiece }) => {
  const named = new Set();
  const answered = new Map();
  rows.forEach(row => {
    const { candidates } = matches.get(row) ?? {};
    const answer = questions.givenAnswerOf(matchIdOf(row));
    if (candidates) {
      const options = [...new Set([...candidates.map(({ id }) => id), answer ?? AS_NEW, AS_NEW])];
      questions.ask({ id: matchIdOf(row), kind: 'match', row, options, isDerived: true });
    }
    if (!answer) return;
    const piece = answer === AS_NEW || named.has(answer) ? undefined : findPiece(answer);
    named.add(answer);
    answered.set(row, { piece });
  });
  return row =>
    answered.get(row) ?? (named.has(matches.get(row)?.piece?.id) ? {} : matches.get(row));
};

/** The stored pieces under a row's id and the ids that follow it, which is empty for a new row. */
const piecesUnderId = (id, context) => {
  const stored = context.findPiece(id);
  return stored && !isUndone(stored)
    ? [stored, ...piecesUnderId(nextIdAfter(id, context.sha256), context)]
    : [];
};

/** A new piece never takes the id of a stored one. An id whose import was undone is free again. */
const freeIdFor = (id, context) => {
  const last = piecesUnderId(id, context).at(-1);
  return last ? nextIdAfter(last.id, context.sha256) : id;
};

const compareRow = (row, { piece: stored, candidates, isAsRemembered }, context) => {
  if (candidates) return { kind: 'unsure' };
  if (!stored || stored.deleted) return { kind: stored ? 'deleted' : 'new' };
  const isAsBefore = () => row.table.memory.textFor(row, stored) === stored.sheetFingerprints;
  const isUnchanged = isAsRemembered || (!!stored.sheetFingerprints && isAsBefore());
  if (isUnchanged) return { kind: 'known', stored };
  const changes = changesFor(stored, row, context);
  const hasStaleMemory = changes.length > 0 || !!stored.sheetFingerprints;
  return { kind: changes.length > 0 ? 'changed' : 'known', stored, changes, hasStaleMemory };
};

/**
 * Gives each row that is a piece its `kind`: `new`, `deleted`, `unsure`, or `known` or `changed` with
 * its `stored` piece and its `changes`.
 */
export const compareRows = async (rows, context) => {
  const named = rows.filter(({ piece }) => piece);
  const pieceRows = named.filter(({ kind }) => !kind);
  const matches = await matchRows(pieceRows, context.pieces, id => piecesUnderId(id, context));
  const matchOf = withAnswers(matches, pieceRows, context);
  await forEachSlice(pieceRows, slice =>
    slice.forEach(row => Object.assign(row, compareRow(row, matchOf(row) ?? {}, context)))
  );
  // A user who has deleted every piece of a sheet is starting again.
  const isStartingAgain = pieceRows.every(({ kind }) => kind === 'deleted');
  named.forEach((row, at) => {
    if (isStartingAgain && row.kind === 'deleted') row.kind = 'new';
    if (!row.stored) row.piece.id = freeIdFor(row.piece.id, context);
    // Newest first is then the file's order.
    row.piece.createdAt = context.now - at;
  });
};

/* eslint-enable no-param-reassign */
