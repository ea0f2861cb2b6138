import { baseOf, cellsOf, coversStamp, isWeak, stampOfCell } from '../../../src/records';

/** What a device shows in one cell of a piece. The stamp serves only to name that write. */
export const cellOf = (piece, cell) => {
  const value = cellsOf(piece).get(cell);
  const stamp = stampOfCell(piece, cell, value);
  return { id: piece.id, cell, value, stamp, name: `${piece.id} ${cell} ${stamp}` };
};

/**
 * What the owner meant to do, which the end of a history is judged by. Each of `writes` is a cell
 * as she left it, and the one that she knew she was writing `over`.
 */
export const createLedger = () => {
  const ledger = {
    writes: [],
    /** The conflict copies that she restored or dismissed. */
    settled: [],
    /** The cells that she emptied by deleting a location, as they were. */
    cleared: [],
    /** Pieces that were written whole again, which may push any edit into a conflict copy. */
    rewrittenIds: new Set(),
    erasedIds: new Set(),

    noteWrite: (phone, before, after, cell, over = before && cellOf(before, cell)) => {
      const write = { ...cellOf(after, cell), over, isOnImport: isWeak(baseOf(after)) };
      if (before && write.name === cellOf(before, cell).name) return;
      ledger.writes.push(write);
      phone.unsent.push(write);
    },

    noteCreation: (phone, piece) =>
      ['deleted', ...cellsOf(piece).keys()]
        .filter(cell => cell !== 'photos')
        .forEach(cell => ledger.noteWrite(phone, undefined, piece, cell)),

    noteSettled: (phone, { id, cell, record }) => {
      const entry = { copyId: id, id: record.id, cell, value: cellsOf(record).get(cell) };
      ledger.settled.push(entry);
      phone.unsent.push(entry);
    },

    /** She gave up the writes to this piece that `times` covers. */
    noteErased: (id, times) => {
      ledger.erasedIds.add(id);
      ledger.writes
        .filter(write => write.id === id && coversStamp(times, write.stamp))
        .forEach(write => Object.assign(write, { isErased: true }));
    },

    /** A reset gives up what the device had not sent. */
    noteReset: phone =>
      phone.unsent.splice(0).forEach(entry => Object.assign(entry, { mayBeLost: true })),
  };
  return ledger;
};
