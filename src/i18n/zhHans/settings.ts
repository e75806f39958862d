import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  unitSystem: '单位',
  theme: '外观',
  language: '语言',
  options: {
    auto: '自动',
    metric: '公制',
    us: '美制',
    light: '浅色',
    dark: '深色',
    en: 'English',
    zhHans: '简体中文',
    zhHant: '繁體中文',
  },
  currencySymbol: '货币符号',
  symbol: '符号',
  currencyHint: '只更换符号，金额不会换算。',
};
