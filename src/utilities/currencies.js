const ISO_CODES = `
  AED AFN ALL AMD ANG AOA ARS AUD AWG AZN BAM BBD BDT BGN BHD BIF BMD BND BOB BRL BSD BTN BWP BYN
  BZD CAD CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS
  GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW
  KWD KYD KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD
  NGN NIO NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD
  SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VES VND
  VUV WST XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`;

// An heirloom's receipt may well be in one of these.
const FORMER_CODES = 'ATS BEF DEM ESP FIM FRF GRD HRK IEP ITL NLG PTE';

const CURRENCY_CODES = ISO_CODES.trim().split(/\s+/);

const KNOWN_CODES = new Set([...CURRENCY_CODES, ...FORMER_CODES.split(' ')]);

// These are codes only in capitals.
const ORDINARY_WORDS = ['all', 'cup', 'top'];

const DOLLARS =
  'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP BRL UYU DOP JMD TTD BSD BBD BZD FJD NAD XCD BND ' +
  'BMD KYD GYD SRD LRD SBD CUP CVE MOP NIO WST TOP ZWG';
const POUNDS = 'GBP EGP GIP FKP SHP LBP SSP SYP';
const RUPEES = 'INR PKR LKR NPR MUR SCR';

/** Marks are compared in lower case, without dots or spaces. */
const codesByMark = table =>
  new Map(
    Object.entries(table).flatMap(([marks, codes]) =>
      marks.split(' ').map(mark => [mark, codes.split(' ')])
    )
  );

/** The currencies that each sign or word can mean, the likeliest first. */
const CODES_BY_MARK = codesByMark({
  ...{ '$ dollar dollars': DOLLARS, '£ pound pounds': POUNDS, '€ euro euros': 'EUR' },
  ...{ 'rs rupee rupees': RUPEES, '₹': 'INR', '¥': 'JPY CNY', '円 yen': 'JPY', 元: 'CNY TWD' },
  ...{
    c$: 'CAD NIO',
    'cdn cdn$': 'CAD',
    a$: 'AUD',
    s$: 'SGD',
    nt$: 'TWD',
    r$: 'BRL',
    rd$: 'DOP',
    j$: 'JMD',
  },
  ...{ n$: 'NAD', t$: 'TOP', ec$: 'XCD', 'e£ جم': 'EGP', 'l£ لل': 'LBP', 'rmb yuan': 'CNY' },
  ...{ '₩ 원': 'KRW', '₽ руб': 'RUB', '₺ tl': 'TRY', '₪ nis': 'ILS', '฿ baht': 'THB' },
  ...{ '₫ đ': 'VND', '₴ грн': 'UAH', '₦': 'NGN', '₱': 'PHP', kr: 'SEK NOK DKK ISK', zł: 'PLN' },
  ...{ kč: 'CZK', 'fr sfr': 'CHF', r: 'ZAR', rm: 'MYR', rp: 'IDR', lei: 'RON', лв: 'BGN' },
  ...{ 'ksh kshs': 'KES', ush: 'UGX', tsh: 'TZS', '৳': 'BDT', 'gh₵ ₵': 'GHS', '₸': 'KZT' },
  ...{ '₾': 'GEL', '֏': 'AMD', '₼': 'AZN', '₮': 'MNT', '៛': 'KHR', '₭': 'LAK', '₲ gs': 'PYG' },
  ...{ '₡': 'CRC', '؋': 'AFN', 's/': 'PEN', 'b/': 'PAB', 'fcfa cfa': 'XOF XAF', dm: 'DEM' },
  ...{ 'fcfp cfpf': 'XPF', 'dh dhs': 'AED MAD', دإ: 'AED', رس: 'SAR', رق: 'QAR', دك: 'KWD' },
  ...{ دب: 'BHD', رع: 'OMR', دأ: 'JOD', دع: 'IQD', دم: 'MAD', دج: 'DZD', دت: 'TND', دل: 'LYD' },
  ...{ ریال: 'IRR', රු: 'LKR', 'रू नेरू': 'NPR', ብር: 'ETB', ден: 'MKD', lekë: 'ALL', soʻm: 'UZS' },
  ...{ 'сом \u20c0': 'KGS' },
});

/** Letters that mean money only to someone who uses it: elsewhere `18K` and `5 ft` are no amounts. */
const CODES_BY_LOCAL_MARK = codesByMark({
  ...{ k: 'ZMW MMK PGK MWK', zk: 'ZMW', mk: 'MWK', p: 'BWP PHP', rf: 'RWF MVR', br: 'BYN ETB' },
  ...{ ft: 'HUF', km: 'BAM', l: 'MDL HNL ALL', 'bs bss': 'BOB VES', q: 'GTQ', kz: 'AOA' },
  ...{ 'mt mtn': 'MZN', ar: 'MGA', d: 'GMD', e: 'SZL', le: 'SLE EGP', sr: 'SAR SCR', n: 'NGN' },
  ...{ tk: 'BDT', qr: 'QAR', kd: 'KWD', bd: 'BHD', jd: 'JOD', da: 'DZD', dt: 'TND', din: 'RSD' },
});

const codeOf = text => {
  const code = text.toUpperCase();
  return KNOWN_CODES.has(code) && (text === code || !ORDINARY_WORDS.includes(text.toLowerCase()))
    ? code
    : undefined;
};

/** `US$`, `$ CA` and `CAD $` are the one of the sign's currencies that starts with those letters. */
const currenciesOfQualifiedSign = mark => {
  const [, before, sign, after] = /^([a-z]{0,3})([$£¥€])([a-z]{0,3})$/.exec(mark) ?? [];
  if (!sign || (before + after).length < 2) return undefined;
  const letters = (before + after).toUpperCase();
  const code = CODES_BY_MARK.get(sign).find(other => other.startsWith(letters));
  return code && [code];
};

/**
 * The currencies that a sign, code or word can mean, the likeliest first; undefined where it is
 * none of these.
 */
export const currenciesOfMark = (text, ownCurrency) => {
  const bare = text.replace(/[\s.]/g, '');
  const mark = bare.toLowerCase();
  if (mark === ownCurrency?.toLowerCase() || CODES_BY_LOCAL_MARK.get(mark)?.includes(ownCurrency)) {
    return [ownCurrency];
  }
  const code = codeOf(bare);
  return code ? [code] : (CODES_BY_MARK.get(mark) ?? currenciesOfQualifiedSign(mark));
};
