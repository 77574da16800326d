import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { launchChromium } from '../harness/launchChromium';

const ASSETS_DIRECTORY = path.join(__dirname, '../../mobile/assets');
const FONT_PATH =
  require.resolve('@expo-google-fonts/orbitron/600SemiBold/Orbitron_600SemiBold.ttf');
const IMAGE_SIZE = { width: 1024, height: 1024 };

/** Android crops the last two to a circle, so their view boxes leave a margin around the drawing. */
const IMAGES = [
  { fileName: 'icon.png', viewBox: '0 0 1024 1024', hiddenParts: '#wordmark' },
  {
    fileName: 'adaptive_icon.png',
    viewBox: '-150 -140 1324 1324',
    hiddenParts: '#backdrop, #corners, #wordmark',
  },
  { fileName: 'splash.png', viewBox: '-128 20 1280 1280', hiddenParts: '#backdrop, #corners' },
];

async function generateIcons(): Promise<void> {
  const logo = await readFile(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
  const font = await readFile(FONT_PATH, 'base64');
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: IMAGE_SIZE });
    for (const { fileName, viewBox, hiddenParts } of IMAGES) {
      await page.setContent(`
        <style>
          @font-face { font-family: Orbitron; src: url(data:font/ttf;base64,${font}); }
          body { margin: 0; }
          svg { display: block; }
          ${hiddenParts} { display: none; }
        </style>
        ${logo.replace(/viewBox="[^"]+"/, `viewBox="${viewBox}"`)}`);
      await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
