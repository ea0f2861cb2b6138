import { storedKeysOf } from '../fields/fieldKinds';

/** The fields that say how a piece left the collection, by status. */
export const STATUS_FIELDS = {
  owned: [],
  sold: [
    { key: 'soldDate', kind: 'roughDate', isRequired: true },
    { key: 'soldTo', kind: 'text', suggests: 'person' },
    { key: 'soldAmount', kind: 'money' },
    { key: 'soldFees', kind: 'money' },
  ],
  given: [
    { key: 'givenTo', kind: 'text', suggests: 'person' },
    { key: 'givenDate', kind: 'roughDate' },
    { key: 'givenOccasion', kind: 'text', suggests: 'occasion' },
    { key: 'givenNote', kind: 'text' },
  ],
  lost: [
    { key: 'lostDate', kind: 'roughDate' },
    { key: 'lostReference', kind: 'text' },
  ],
  remade: [
    { key: 'remadeDate', kind: 'roughDate' },
    { key: 'remadeIntoId', kind: 'reference', isLink: true },
  ],
};

export const STATUSES = Object.keys(STATUS_FIELDS);

export const isOwned = piece => piece.status === 'owned' && !piece.deleted;

/** The date on which a piece was sold, given away, lost or remade, if it is known. */
export const departureDateOf = piece => piece[`${piece.status}Date`];

const keysOfOtherStatuses = status =>
  STATUSES.flatMap(other => (other === status ? [] : STATUS_FIELDS[other].flatMap(storedKeysOf)));

export const wouldLoseDetails = (piece, status) =>
  keysOfOtherStatuses(status).some(key => piece[key] !== undefined);

export const withStatus = (piece, status, details = {}) => ({
  ...piece,
  ...Object.fromEntries(keysOfOtherStatuses(status).map(key => [key, undefined])),
  ...details,
  status,
});
