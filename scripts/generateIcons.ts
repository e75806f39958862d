import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { PALETTES } from '@/styles/theme';

import { findChromium } from '../e2e/support/findChromium';

const IMAGE_SIZE = 1024;
const FONT_PATH = 'node_modules/@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf';

const iconSvg = readFileSync('assets/app-icon.svg', 'utf8');
const foregroundSvg = iconSvg.replace(/<rect [^>]*\/>/, '');
// A launcher uses only the alpha channel of a monochrome icon, so the strands become gaps in a luminance mask.
const maskSvg = foregroundSvg
  .replace(/#F3EEDF|#CFDDC5|#B0C6A3/g, '#fff')
  .replace(/stroke-opacity=".24" stroke-width="1.3"/g, 'stroke-width="1.8"')
  .replace(/(stop|stroke)-opacity="[.\d]+"/g, '$1-opacity="0"');

function encodeSvgUrl(svg: string): string {
  return `data:image/svg+xml;base64,${Buffer.from(svg).toString('base64')}`;
}

function renderIcon(size: number, cornerRadius = '22%'): string {
  return `<img src="${encodeSvgUrl(iconSvg)}" width="${size}" style="border-radius: ${cornerRadius}">`;
}

function renderSplash(textColor: string): string {
  return `${renderIcon(680)}<div style="margin-top: 80px; font: 136px Fraunces; color: ${textColor}">Woolsage</div>`;
}

// 660 pixels keep the artwork inside the 66 dp safe zone of a 108 dp adaptive icon.
const HTML_BY_IMAGE_NAME = {
  icon: renderIcon(IMAGE_SIZE, '0'),
  'rounded-icon': renderIcon(IMAGE_SIZE),
  'adaptive-icon': `<img src="${encodeSvgUrl(foregroundSvg)}" width="660">`,
  'monochrome-icon': `<div style="width: 660px; height: 660px; background: #000; mask: url(${encodeSvgUrl(maskSvg)}) 0 0 / contain luminance"></div>`,
  'splash-light': renderSplash(PALETTES.light.foreground),
  'splash-dark': renderSplash(PALETTES.dark.foreground),
};

const PAGE_STYLE = `<style>
  @font-face { font-family: Fraunces; src: url(data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}); }
  body { display: flex; flex-direction: column; align-items: center; justify-content: center; height: 100vh; margin: 0; }
</style>`;

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-background-networking'],
  });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const [imageName, html] of Object.entries(HTML_BY_IMAGE_NAME)) {
    await page.setContent(PAGE_STYLE + html);
    await page.screenshot({ path: `assets/${imageName}.png`, omitBackground: imageName !== 'icon' });
  }
  await browser.close();
}

void generateIcons();
