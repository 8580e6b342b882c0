import path from 'node:path';
import { chromium } from '@playwright/test';

import { ROOT_DIRECTORY } from '../dev/paths';
import { LAUNCH_OPTIONS } from '../e2e/support/browserOptions';
import { logo } from '../frontend/src/theme/logo';
import { lightTheme } from '../frontend/src/theme/themes';

const IMAGE_SIZE_PX = 1024;
const { colors } = lightTheme;

const BACKGROUND_SVG = `
  <rect width="100%" height="100%" fill="${colors.brand}"/>
  <circle cx="8%" cy="6%" r="46%" fill="${colors.onBrandOverlay}"/>
  <circle cx="102%" cy="92%" r="32%" fill="${colors.onBrandOverlay}"/>`;

// Android can crop the adaptive icon to a centred circle of about 60% of its width.
const ICONS = [
  { fileName: 'icon.png', logoSizePx: 680, backgroundSvg: BACKGROUND_SVG },
  { fileName: 'adaptive-icon.png', logoSizePx: 480, backgroundSvg: '' },
  { fileName: 'splash-icon.png', logoSizePx: 800, backgroundSvg: '' },
];

function createIconSvg(logoSizePx: number, backgroundSvg: string): string {
  const offsetPx = (IMAGE_SIZE_PX - logoSizePx) / 2;
  return `
    <svg width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}">
      ${backgroundSvg}
      <g transform="translate(${offsetPx} ${offsetPx}) scale(${logoSizePx / logo.viewBoxSize})"
         fill="${colors.onBrand}" stroke="${colors.onBrand}" stroke-width="${logo.strokeWidth}" stroke-linejoin="round">
        ${logo.paths.map((pathData) => `<path d="${pathData}"/>`).join('')}
      </g>
    </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(LAUNCH_OPTIONS);
  const page = await browser.newPage();
  for (const { fileName, logoSizePx, backgroundSvg } of ICONS) {
    await page.setContent(createIconSvg(logoSizePx, backgroundSvg));
    await page.locator('svg').screenshot({
      path: path.join(ROOT_DIRECTORY, 'frontend/assets', fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

void generateIcons();
