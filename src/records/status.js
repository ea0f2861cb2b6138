/** The fields that say how a piece left the collection, by status. */
export const STATUS_FIELDS = {
  owned: [],
  sold: [
    { key: 'soldDate', kind: 'date', isRequired: true },
    { key: 'soldTo', kind: 'text', suggests: 'person' },
    { key: 'soldAmount', kind: 'money' },
  ],
  given: [
    { key: 'givenTo', kind: 'text', suggests: 'person' },
    { key: 'givenDate', kind: 'roughDate' },
  ],
  lost: [
    { key: 'lostDate', kind: 'roughDate' },
    { key: 'lostReference', kind: 'text' },
  ],
};

export const STATUSES = Object.keys(STATUS_FIELDS);

export const isOwned = piece => piece.status === 'owned' && !piece.deleted;

const fieldsOfOtherStatuses = status =>
  STATUSES.flatMap(other => (other === status ? [] : STATUS_FIELDS[other]));

export const wouldLoseDetails = (piece, status) =>
  fieldsOfOtherStatuses(status).some(({ key }) => piece[key] !== undefined);

export const withStatus = (piece, status, details = {}) => ({
  ...piece,
  ...Object.fromEntries(fieldsOfOtherStatuses(status).map(({ key }) => [key, undefined])),
  ...details,
  status,
});
