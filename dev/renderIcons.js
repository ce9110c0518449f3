// Regenerates mobile-app/assets from the mark: `node dev/renderIcons.js`.
import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { DARK_COLORS, LIGHT_COLORS, LOGO_COLORS } from '../mobile-app/shared/theme/colors.js';
import { MUG_SHAPE } from '../mobile-app/shared/theme/mugShape.js';
import { getChromiumOptions } from './launcher/chromium.js';
import { ROOT_DIRECTORY } from './launcher/environment.js';

const WHITE = { firstMember: '#FFFFFF', secondMember: '#FFFFFF' };

// `scale` is the mark's share of the image. Android crops adaptive icons and splashes to a circle.
const IMAGES = {
  icon: { size: 1024, scale: 0.8, colors: LOGO_COLORS, background: LIGHT_COLORS.brandTint },
  'adaptive-icon': { size: 1024, scale: 0.54, colors: LOGO_COLORS },
  'notification-icon': { size: 96, scale: 1, colors: WHITE },
  splash: { size: 512, scale: 1, colors: LOGO_COLORS },
  'splash-dark': { size: 512, scale: 1, colors: DARK_COLORS },
  favicon: { size: 64, scale: 1, colors: LOGO_COLORS },
};

function drawMug(color, transform = '') {
  return `<g transform="${transform}">
    <path d="${MUG_SHAPE.bodyPath}" fill="${color}"/>
    <path d="${MUG_SHAPE.handleAndSteamPath}" fill="none" stroke="${color}"
      stroke-width="${MUG_SHAPE.strokeWidth}" stroke-linecap="round"/>
  </g>`;
}

function drawPage({ size, scale, colors, background = 'none' }) {
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
    <svg width="${size * scale}" height="${size * scale}" viewBox="${MUG_SHAPE.viewBox}">
      ${drawMug(colors.firstMember)}${drawMug(colors.secondMember, MUG_SHAPE.mirrorTransform)}
    </svg>
  </body>`;
}

const browser = await chromium.launch(getChromiumOptions());
for (const [name, image] of Object.entries(IMAGES)) {
  const page = await browser.newPage({ viewport: { width: image.size, height: image.size } });
  await page.setContent(drawPage(image));
  const path = join(ROOT_DIRECTORY, 'mobile-app', 'assets', `${name}.png`);
  await page.screenshot({ path, omitBackground: !image.background });
}
await browser.close();
