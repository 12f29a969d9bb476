import {
  calculateFittedCamera,
  extendBounds,
  floorToScaleStep,
  getMetersPerPixel,
} from './projection';

const VIEW_SIZE = { width: 328, height: 250 };
const PADDING = { top: 56, right: 84, bottom: 32, left: 28 };

/** Web Mercator pixel coordinates in a world of 512 px tiles. */
function projectToPixels({ lat, lng }: { lat: number; lng: number }, zoom: number) {
  const worldSize = 512 * 2 ** zoom;
  const ordinate = Math.log(Math.tan(Math.PI / 4 + (lat * Math.PI) / 360)) / (2 * Math.PI);
  return { x: (lng / 360) * worldSize, y: -ordinate * worldSize };
}

test.each([
  ['a tour', { lat: 43.2, lng: 100.9 }, { lat: 47.9, lng: 106.9 }],
  ['a route along a parallel', { lat: 43.57, lng: 104 }, { lat: 43.57, lng: 105 }],
  ['a route along a meridian in the south', { lat: -41, lng: -71 }, { lat: -40, lng: -71 }],
])('the fitted camera fills the padded view with %s', (_, southWest, northEast) => {
  const { center, zoom } = calculateFittedCamera(
    extendBounds(null, [northEast, southWest])!,
    VIEW_SIZE,
    PADDING,
  );
  const [origin, bottomLeft, topRight] = [center, southWest, northEast].map(position =>
    projectToPixels(position, zoom),
  );
  const margins = [
    VIEW_SIZE.width / 2 + bottomLeft.x - origin.x - PADDING.left,
    VIEW_SIZE.width / 2 - topRight.x + origin.x - PADDING.right,
    VIEW_SIZE.height / 2 + topRight.y - origin.y - PADDING.top,
    VIEW_SIZE.height / 2 - bottomLeft.y + origin.y - PADDING.bottom,
  ];
  expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
  expect(Math.min(...margins)).toBeLessThan(18);
});

test('a single position has a finite camera, even in a view smaller than its padding', () => {
  expect(
    calculateFittedCamera([104.42, 43.57, 104.42, 43.57], { width: 50, height: 50 }, PADDING),
  ).toEqual({
    center: { lat: expect.closeTo(43.57), lng: expect.closeTo(104.42) },
    zoom: 16,
  });
});

test('the scale halves at latitude 60 and is rounded down to 1, 2 or 5', () => {
  expect(getMetersPerPixel({ center: { lat: 0, lng: 0 }, zoom: 10 })).toBeCloseTo(76.4, 1);
  expect(getMetersPerPixel({ center: { lat: 60, lng: 0 }, zoom: 10 })).toBeCloseTo(38.2, 1);
  expect([1, 19, 20, 499, 999, 1_000].map(floorToScaleStep)).toEqual([1, 10, 20, 200, 500, 1_000]);
});
