export function getLocales() {
  return [{ languageTag: 'en-US', languageCode: 'en', regionCode: 'US', decimalSeparator: '.' }];
}
