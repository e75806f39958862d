import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  unitSystem: '單位',
  theme: '外觀',
  language: '語言',
  options: {
    auto: '自動',
    metric: '公制',
    us: '美制',
    light: '淺色',
    dark: '深色',
    en: 'English',
    zhHans: '简体中文',
    zhHant: '繁體中文',
  },
  currencySymbol: '貨幣符號',
  symbol: '符號',
  currencyHint: '只會更換符號，金額不會換算。',
};
