/** Renders the app icon, the adaptive icon and the logo from `assets/mark.svg`. */
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { LIGHT_COLORS } from '@/theme/tokens';
import { getLaunchOptions } from '../dev/chromium';

const IMAGES = [
  { name: 'icon', size: 1024, style: `background: ${LIGHT_COLORS.brand}` },
  // Launchers may mask an adaptive icon to a circle of 61% of its width.
  { name: 'adaptiveIcon', size: 1024, style: 'padding: 19%' },
  { name: 'logo', size: 512, style: `background: ${LIGHT_COLORS.brand}; border-radius: 23%` },
];

async function generateImages(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, size, style } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin: 0"><div style="display: grid; ${style}">${mark}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateImages();
