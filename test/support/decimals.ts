/** Converts a decimal string such as "12.5" to an integer with `decimals` implied digits. */
export function scaleDecimal(text, decimals) {
  const [integerPart, fractionPart = ''] = text.split('.');
  return Number(integerPart + fractionPart.padEnd(decimals, '0'));
}

export function getDecimalMark(languageTag) {
  return new Intl.NumberFormat(languageTag).format(1.5).includes(',') ? ',' : '.';
}
