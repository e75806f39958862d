export const settings = {
  unitSystem: 'Units',
  theme: 'Theme',
  language: 'Language',
  options: {
    auto: 'Auto',
    metric: 'Metric',
    us: 'US',
    light: 'Light',
    dark: 'Dark',
    en: 'English',
    zhHans: '简体中文',
    zhHant: '繁體中文',
  },
  currencySymbol: 'Currency symbol',
  symbol: 'Symbol',
  currencyHint: 'Only the symbol changes. Amounts are not converted.',
};
