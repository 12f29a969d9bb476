// Writes mobile/assets/map. Run it after changing a category's icon or color.
import { CATEGORIES, CATEGORY_IDS, type CategoryId } from '@ovoo/core';
import { range } from 'es-toolkit';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {
  DIGIT_SIZE,
  ICON_PIXEL_RATIO,
  MARKER_SIZE,
} from '../../mobile/src/components/MapCanvas/iconMetrics';
import { LIGHT_THEME } from '../../mobile/src/theme/themes';

const ASSET_DIRECTORY = path.join(__dirname, '../../mobile/assets');
const DIGIT_FONT_SIZE = 12;
const PNG_OPTIONS = { compressionLevel: 9 };

// One set of icons serves both themes: the light outline separates a marker from any base map.
const { colors, categoryColors } = LIGHT_THEME;

async function writeMarker(categoryId: CategoryId): Promise<void> {
  const glyphPath = require.resolve(`lucide-static/icons/${CATEGORIES[categoryId].icon}.svg`);
  const { width, height } = MARKER_SIZE;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 38 46"
        width="${width * ICON_PIXEL_RATIO}" height="${height * ICON_PIXEL_RATIO}">
      <defs>
        <path id="body" stroke-linejoin="round"
          d="M19 44C17.5 39.5 15 36.5 11 33.356A16 16 0 1 1 27 33.356C23 36.5 20.5 39.5 19 44Z" />
        <filter id="shadow"><feGaussianBlur stdDeviation="0.8" /></filter>
      </defs>
      <use href="#body" stroke="#000" stroke-width="2" opacity="0.35" filter="url(#shadow)" />
      <use href="#body" fill="${categoryColors[categoryId].color}"
        stroke="${colors.surface}" stroke-width="2" />
      <g color="${colors.onPrimary}" transform="translate(10 10) scale(0.75)">
        ${await readFile(glyphPath, 'utf8')}
      </g>
    </svg>`;
  await sharp(Buffer.from(svg.trim()))
    .png(PNG_OPTIONS)
    .toFile(path.join(ASSET_DIRECTORY, `map/marker_${categoryId}.png`));
}

async function writeDigit(digit: number): Promise<void> {
  const text = {
    text: `<span foreground="${colors.onPrimary}">${digit}</span>`,
    font: `Pretendard Bold ${DIGIT_FONT_SIZE * ICON_PIXEL_RATIO}`,
    fontfile: path.join(ASSET_DIRECTORY, 'fonts/Pretendard-Bold.otf'),
    rgba: true,
  };
  await sharp({
    create: {
      width: DIGIT_SIZE.width * ICON_PIXEL_RATIO,
      height: DIGIT_SIZE.height * ICON_PIXEL_RATIO,
      channels: 4,
      background: 'transparent',
    },
  })
    .composite([{ input: { text } }])
    .png(PNG_OPTIONS)
    .toFile(path.join(ASSET_DIRECTORY, `map/digit_${digit}.png`));
}

void Promise.all([...CATEGORY_IDS.map(writeMarker), ...range(10).map(writeDigit)]);
