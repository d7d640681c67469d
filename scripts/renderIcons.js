// Renders the PNG files in assets/ from assets/logo.svg.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from './findChromium.js';

const ASSETS_DIRECTORY = path.join(import.meta.dirname, '../assets');
const IMAGE_SIZE = 1024;
const LOGO_VIEW_BOX = '0 0 96 96';
// Android shows only the central two thirds of an adaptive icon's layers.
const ADAPTIVE_VIEW_BOX = '-24 -24 144 144';
// The status bar icon is the bubble alone, with a narrow margin.
const NOTIFICATION_VIEW_BOX = '14 16 68 68';

const logo = await readFile(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
const [definitions] = logo.match(/<defs>.*<\/defs>/s);
const [bubblePath, pulsePath] = logo.match(/<path .*?\/>/gs);

// Both platforms apply their own corner mask.
const squareBackground = '<rect width="96" height="96" fill="url(#background)"/>';
// Android reads only the alpha channel of the monochrome layer, so the pulse is transparent.
const silhouette = `
  <mask id="silhouette">${bubblePath}${pulsePath.replace(/stroke=".*?"/, 'stroke="#000"')}</mask>
  <rect width="96" height="96" mask="url(#silhouette)"/>`;

const images = {
  'icon.png': buildSvg(LOGO_VIEW_BOX, squareBackground + bubblePath + pulsePath),
  'adaptive-icon-background.png': buildSvg(LOGO_VIEW_BOX, squareBackground),
  'adaptive-icon-foreground.png': buildSvg(ADAPTIVE_VIEW_BOX, bubblePath + pulsePath),
  'adaptive-icon-monochrome.png': buildSvg(ADAPTIVE_VIEW_BOX, silhouette),
  'notification-icon.png': buildSvg(NOTIFICATION_VIEW_BOX, `<g fill="#fff">${silhouette}</g>`),
  'splash-icon.png': logo,
};

function buildSvg(viewBox, content) {
  return `<svg viewBox="${viewBox}">${definitions}${content}</svg>`;
}

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
for (const [fileName, svg] of Object.entries(images)) {
  await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
  await page.screenshot({ path: path.join(ASSETS_DIRECTORY, fileName), omitBackground: true });
}
await browser.close();
