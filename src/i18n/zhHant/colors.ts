import type { colors as english } from '../en/colors';

export const colors: typeof english = {
  hexCode: '十六進位色碼',
  hue: '色相',
  shade: '深淺',
  shadeHint: '點兩下可切換明度與飽和度。',
  presets: {
    snow: '雪白',
    oat: '燕麥色',
    camel: '駝色',
    walnut: '胡桃棕',
    stone: '石灰色',
    charcoal: '炭黑',
    blush: '淺粉紅',
    rosehip: '玫瑰果紅',
    rust: '鐵鏽橘',
    mustard: '芥末黃',
    moss: '苔蘚綠',
    forest: '森林綠',
    teal: '藍綠',
    sky: '天空藍',
    denim: '丹寧藍',
    navy: '海軍藍',
    lilac: '丁香紫',
    plum: '梅子紫',
  },
};
