export interface Currency {
  /** ISO 4217. */
  code: string;
  name: string;
  /** The symbols that people type around an amount. */
  symbols: string[];
  /** ISO 3166 codes of the regions for which this currency is suggested. */
  regions: string[];
}

const CURRENCY_TABLE: [code: string, name: string, symbols: string, regions: string][] = [
  ['USD', 'US dollar', '$ US$', 'US EC SV PA PR'],
  [
    'EUR',
    'Euro',
    '€',
    'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM',
  ],
  ['GBP', 'Pound sterling', '£', 'GB GG IM JE'],
  ['AED', 'UAE dirham', 'Dh د.إ', 'AE'],
  ['ARS', 'Argentine peso', '$', 'AR'],
  ['AUD', 'Australian dollar', '$ A$ AU$', 'AU'],
  ['BRL', 'Brazilian real', 'R$', 'BR'],
  ['CAD', 'Canadian dollar', '$ C$ CA$', 'CA'],
  ['CHF', 'Swiss franc', 'Fr Fr.', 'CH LI'],
  ['CLP', 'Chilean peso', '$', 'CL'],
  ['CNY', 'Chinese yuan', '¥ CN¥ 元', 'CN'],
  ['COP', 'Colombian peso', '$', 'CO'],
  ['CZK', 'Czech koruna', 'Kč', 'CZ'],
  ['DKK', 'Danish krone', 'kr kr.', 'DK'],
  ['EGP', 'Egyptian pound', 'E£', 'EG'],
  ['GHS', 'Ghanaian cedi', '₵ GH₵', 'GH'],
  ['HKD', 'Hong Kong dollar', 'HK$', 'HK'],
  ['HUF', 'Hungarian forint', 'Ft', 'HU'],
  ['IDR', 'Indonesian rupiah', 'Rp', 'ID'],
  ['ILS', 'Israeli shekel', '₪', 'IL'],
  ['INR', 'Indian rupee', '₹ Rs Rs.', 'IN'],
  ['ISK', 'Icelandic króna', 'kr', 'IS'],
  ['JPY', 'Japanese yen', '¥ ￥ 円', 'JP'],
  ['KES', 'Kenyan shilling', 'KSh', 'KE'],
  ['KRW', 'South Korean won', '₩', 'KR'],
  ['MAD', 'Moroccan dirham', 'Dh', 'MA'],
  ['MXN', 'Mexican peso', '$ MX$', 'MX'],
  ['MYR', 'Malaysian ringgit', 'RM', 'MY'],
  ['NGN', 'Nigerian naira', '₦', 'NG'],
  ['NOK', 'Norwegian krone', 'kr', 'NO'],
  ['NZD', 'New Zealand dollar', '$ NZ$', 'NZ'],
  ['PEN', 'Peruvian sol', 'S/ S/.', 'PE'],
  ['PHP', 'Philippine peso', '₱', 'PH'],
  ['PKR', 'Pakistani rupee', 'Rs Rs.', 'PK'],
  ['PLN', 'Polish złoty', 'zł zl', 'PL'],
  ['RON', 'Romanian leu', 'lei', 'RO'],
  ['RSD', 'Serbian dinar', 'din din.', 'RS'],
  ['SAR', 'Saudi riyal', 'SR ر.س', 'SA'],
  ['SEK', 'Swedish krona', 'kr', 'SE'],
  ['SGD', 'Singapore dollar', 'S$', 'SG'],
  ['THB', 'Thai baht', '฿', 'TH'],
  ['TRY', 'Turkish lira', '₺ TL', 'TR'],
  ['TWD', 'New Taiwan dollar', 'NT$', 'TW'],
  ['UAH', 'Ukrainian hryvnia', '₴ грн', 'UA'],
  ['VND', 'Vietnamese dong', '₫', 'VN'],
  ['ZAR', 'South African rand', 'R', 'ZA'],
];

export const CURRENCIES: readonly Currency[] = CURRENCY_TABLE.map(
  ([code, name, symbols, regions]) => ({
    code,
    name,
    symbols: symbols.split(' '),
    regions: regions.split(' '),
  }),
);

export function suggestCurrency(regionCode: string): string {
  return CURRENCIES.find((currency) => currency.regions.includes(regionCode))?.code ?? 'USD';
}
