/** The icon for each kind of event in a piece's history. */
export const EVENT_ICONS = {
  bought: 'shopping-outline',
  received: 'gift-outline',
  appraised: 'certificate-outline',
  lent: 'account-arrow-right-outline',
  repair: 'hammer-wrench',
  consignment: 'storefront-outline',
  sold: 'cash',
  given: 'hand-heart-outline',
  remade: 'autorenew',
  made: 'autorenew',
  note: 'note-text-outline',
  lost: 'alert-outline',
};
