import type { colors as english } from '../en/colors';

export const colors: typeof english = {
  hexCode: '十六进制色值',
  hue: '色相',
  shade: '深浅',
  shadeHint: '轻点两下可切换明度和饱和度。',
  presets: {
    snow: '雪白',
    oat: '燕麦色',
    camel: '驼色',
    walnut: '胡桃棕',
    stone: '石灰色',
    charcoal: '炭黑',
    blush: '浅粉',
    rosehip: '玫瑰果红',
    rust: '铁锈橙',
    mustard: '芥末黄',
    moss: '苔绿',
    forest: '森林绿',
    teal: '青绿',
    sky: '天蓝',
    denim: '牛仔蓝',
    navy: '藏青',
    lilac: '丁香紫',
    plum: '梅子紫',
  },
};
