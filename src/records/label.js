import { translate } from '../localization';
import { NAME_FIELD } from './jewelry';

export const LABEL_TYPES = ['category', 'location', 'collection'];

export const LABEL_FIELDS = [{ ...NAME_FIELD, maxLength: 40 }];

/** The field by which a piece points to a label of this type. */
export const labelKeyOf = type => `${type}Id`;

export const builtInCategories = () =>
  Object.entries(translate('fields:builtInCategories', { returnObjects: true })).map(
    ([key, name]) => ({ type: 'category', id: `built-in-${key}`, name })
  );
