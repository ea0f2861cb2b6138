import { LABEL_TYPES, labelKeyOf } from './label';
import { broughtBack } from './merge';
import { isPurged } from './stamps';
import { finderOf } from './table';

/** Format 1 left a deleted label's id on its pieces, so there a piece that names it proves nothing. */
const isDeletedByFormat1 = label => label.deleted && !label.stamps?.deleted && !label.erased;

const mayReturn = (version, current = version) =>
  current.deleted && !isPurged(version) && ![version, current].some(isDeletedByFormat1);

/**
 * The deleted labels that a piece names once `records` are stored, stamped as live again: she was
 * not told of that piece when she deleted them. `incoming` may still hold an erased label's name.
 */
export const labelsReturning = (tables, records, incoming, stamp) => {
  const isLabel = ({ type }) => LABEL_TYPES.includes(type);
  const [storedLabels, incomingLabels] = [records.filter(isLabel), incoming.filter(isLabel)];
  const findLabel = finderOf(tables, storedLabels);
  const withContent = [...LABEL_TYPES.flatMap(type => tables[type].rows), ...incomingLabels].filter(
    label => mayReturn(label, findLabel(label.type, label.id))
  );
  if (withContent.length === 0) return [];

  const pieces = records.filter(({ type }) => type === 'jewelry');
  const changedIds = new Set(pieces.map(({ id }) => id));
  const mayAffectOthers = storedLabels.length + incomingLabels.length > 0;
  const others = mayAffectOthers ? tables.jewelry.rows.filter(({ id }) => !changedIds.has(id)) : [];
  const returning = new Map();
  withContent.forEach(label => {
    const namesIt = piece => piece[labelKeyOf(label.type)] === label.id;
    if (!pieces.some(namesIt) && !others.some(namesIt)) return;
    returning.set(label.id, broughtBack(label, findLabel(label.type, label.id) ?? label, stamp));
  });
  return [...returning.values()];
};
