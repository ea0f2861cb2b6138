import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
  usesMetricSystem,
} from 'react-native-localize';

// Hermes has no Intl.Locale to ask. Calendars start on Monday everywhere else.
const WEEK_STARTS_SATURDAY = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY';
const WEEK_STARTS_SUNDAY =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH KR LA MH MM MO MT MX ' +
  'MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW';

const firstWeekdayIn = country => {
  if (WEEK_STARTS_SUNDAY.split(' ').includes(country)) return 0;
  return WEEK_STARTS_SATURDAY.split(' ').includes(country) ? 6 : 1;
};

/** Read off a sample date, because Hermes cannot format to parts everywhere. */
const dateOrderIn = tag => {
  // iOS reads the tag's extension, and Android only the options.
  const options = { calendar: 'gregory', numberingSystem: 'latn' };
  const sample = new Intl.DateTimeFormat(`${tag}-u-ca-gregory-nu-latn`, options).format(
    new Date(2033, 10, 22)
  );
  if (/33.*11.*22/.test(sample)) return 'YMD';
  return /11.*22/.test(sample) ? 'MDY' : 'DMY';
};

export const readLocale = () => {
  const [{ languageTag }] = getLocales();
  return {
    tag: languageTag,
    currency: getCurrencies()[0],
    decimalMark: getNumberFormatSettings().decimalSeparator === ',' ? ',' : '.',
    dateOrder: dateOrderIn(languageTag),
    firstWeekday: firstWeekdayIn(getCountry()),
    lengthUnit: usesMetricSystem() ? 'cm' : 'in',
  };
};
