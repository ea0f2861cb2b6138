import 'intl-pluralrules';
import { createInstance } from 'i18next';

import { memoizeByValue } from '../utilities';
import backup from './en/backup.json';
import common from './en/common.json';
import csv from './en/csv.json';
import deleted from './en/deleted.json';
import device from './en/device.json';
import entitlement from './en/entitlement.json';
import fields from './en/fields.json';
import gifts from './en/gifts.json';
import insurance from './en/insurance.json';
import jewelry from './en/jewelry.json';
import keepsake from './en/keepsake.json';
import lists from './en/lists.json';
import locationCheck from './en/locationCheck.json';
import lock from './en/lock.json';
import looks from './en/looks.json';
import more from './en/more.json';
import photoQueue from './en/photoQueue.json';
import piece from './en/piece.json';
import problems from './en/problems.json';
import reports from './en/reports.json';
import search from './en/search.json';
import sync from './en/sync.json';
import workbook from './en/workbook.json';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React escapes text itself, and a name that holds "{{" or "$t(" stays as typed.
  interpolation: { escapeValue: false, skipOnVariables: true },
  resources: {
    en: {
      backup,
      common,
      csv,
      deleted,
      device,
      entitlement,
      fields,
      gifts,
      insurance,
      jewelry,
      keepsake,
      lists,
      locationCheck,
      lock,
      looks,
      more,
      photoQueue,
      piece,
      problems,
      reports,
      search,
      sync,
      workbook,
    },
  },
});

/** i18next takes long to look a text up, and a text without parameters never changes. */
const rememberingPlainTexts = t => {
  const plainText = memoizeByValue(key => t(key));
  return (key, params) => (params || Array.isArray(key) ? t(key, params) : plainText(key));
};

const sharedT = memoizeByValue(json => rememberingPlainTexts(i18n.getFixedT(...JSON.parse(json))));

/**
 * What `useTranslation` works with. It copies this object's own properties for each component, so
 * the rest are inherited. Components of one namespace share a `t`, and every text is in the bundle.
 */
export const i18nForScreens = Object.assign(Object.create(i18n), {
  getFixedT: (...scope) => sharedT(JSON.stringify(scope)),
  hasLoadedNamespace: () => true,
});

/** For code outside components, which use `useTranslation`. */
export const translate = rememberingPlainTexts(i18n.t);
