import { foldText } from '../../../utilities';

/**
 * Finds a label by name in the store's index of labels, or makes it and lists it in `created`.
 * With `allowsSingular`, the category "ring", or "ring.", is "Rings".
 */
export const createLabelIds = (labels, newId) => {
  const createdByName = new Map();
  const createdById = new Map();
  const find = (type, folded) =>
    labels[type].byFoldedName.get(folded) ?? createdByName.get(`${type} ${folded}`);

  const labelIdOf = (type, name, { allowsSingular }) => {
    const folded = foldText(name);
    const endings = allowsSingular && type === 'category' ? ['', 's', 'es'] : [''];
    const stem = allowsSingular ? folded.replace(/\.$/, '') : folded;
    const known =
      find(type, folded) ?? endings.map(ending => find(type, stem + ending)).find(Boolean);
    if (known) return known.id;
    const label = { type, id: newId(), name };
    createdByName.set(`${type} ${folded}`, label);
    createdById.set(label.id, label);
    return label.id;
  };
  const labelNameOf = (type, id) => (labels[type].byId.get(id) ?? createdById.get(id))?.name;
  return { labelIdOf, labelNameOf, created: () => [...createdByName.values()] };
};
