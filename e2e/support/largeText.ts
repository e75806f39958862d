import { TYPOGRAPHY } from '@/styles/theme';

// A browser has no font scale, so 200% is emulated with CSS, up to the maxScale of each AppText variant.
const SCALES = { display: 1.4, title: 1.5, heading: 2, body: 2, label: 2, caption: 2, metric: 1.5 };

const variantRules = Object.entries(SCALES).map(([name, scale]) => {
  const { fontSize, lineHeight } = TYPOGRAPHY[name];
  return `html .text-${name} { font-size: ${fontSize * scale}px; line-height: ${lineHeight * scale}px; }`;
});

export const LARGE_TEXT_CSS = [...variantRules, 'input, textarea { font-size: 32px !important; }'].join('\n');
