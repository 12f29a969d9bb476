import type { CategoryId } from '@ovoo/core';
import { expect } from '@playwright/test';
import { mapValues, omit } from 'es-toolkit';
import sharp from 'sharp';
import { LIGHT_THEME } from '../../mobile/src/theme/themes';
import type { PhoneApp } from './PhoneApp';
import { countImagePixels } from './pixels';

const MAP_COLORS = {
  background: LIGHT_THEME.colors.mapBackground,
  route: LIGHT_THEME.colors.routeLine,
  // The grey of `other` also occurs in the map's controls and in dashed gaps.
  ...mapValues(omit(LIGHT_THEME.categoryColors, ['other']), ({ color }) => color),
};

/** Exceeds the area of a route's start marker, which has the color of the line. */
const MIN_PIXEL_COUNT = 200;

async function listMapContent(app: PhoneApp): Promise<Set<string>> {
  const screenshot = await app.map.screenshot();
  const names = new Set<string>();
  for (const [name, color] of Object.entries(MAP_COLORS)) {
    if ((await countImagePixels(screenshot, color)) >= MIN_PIXEL_COUNT) names.add(name);
  }
  return names;
}

/** Asserts by pixel colors that the map draws exactly `expectedContent` on its plain background. */
export async function expectMapToShow(
  app: PhoneApp,
  expectedContent: ('route' | Exclude<CategoryId, 'other'>)[],
): Promise<void> {
  await expect.poll(() => listMapContent(app)).toEqual(new Set(['background', ...expectedContent]));
}

export async function countRoutePixelsAtTopEdge(app: PhoneApp): Promise<number> {
  const image = sharp(await app.map.screenshot());
  const { width } = await image.metadata();
  const topEdge = await image.extract({ left: 0, top: 0, width, height: 8 }).toBuffer();
  return countImagePixels(topEdge, MAP_COLORS.route);
}

export async function expectRouteLength(app: PhoneApp, expectedText: string): Promise<void> {
  await expect(app.getFigure(app.t('projectDetail.figures.length'), expectedText)).toBeVisible();
}
