import { WISH_ITEM_FIELDS } from '../records';
import { saveForm } from '../store';

const save = form => saveForm('wishItem', WISH_ITEM_FIELDS, form);

export const WishActions = { save };
