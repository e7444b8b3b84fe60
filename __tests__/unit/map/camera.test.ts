import { calculateCamera, calculateViewport } from '../../../src/services/map/camera';

const SIZE = { width: 400, height: 800 };
const CENTER = { lat: 10.7755, lng: 106.7005 };

describe('calculateCamera', () => {
  it('keeps the current zoom when the target has none', () => {
    expect(calculateCamera({ center: CENTER }, SIZE, 16.5).zoom).toBe(16.5);
  });

  it('moves the centre south by half of the bottom padding', () => {
    const padding = { top: 0, right: 0, bottom: 400, left: 0 };

    const { center } = calculateCamera({ center: CENTER, zoom: 15, padding }, SIZE, 12);

    expect(center.lat).toBeCloseTo(10.77128, 5);
  });

  it('fits bounds into the width that the padding leaves', () => {
    const bounds = { west: 106.69, south: 10.77, east: 106.71, north: 10.78 };
    const padding = { top: 0, right: 50, bottom: 0, left: 50 };

    expect(calculateCamera({ bounds, padding }, SIZE, 12).zoom).toBeCloseTo(13.36, 2);
  });

  it('fits bounds of a single point at zoom 18', () => {
    const bounds = { west: 106.7, south: 10.77, east: 106.7, north: 10.77 };

    expect(calculateCamera({ bounds }, SIZE, 12).zoom).toBe(18);
  });

  it('stays at the minimum zoom when the padding covers the canvas', () => {
    const bounds = { west: 106.69, south: 10.77, east: 106.71, north: 10.78 };
    const padding = { top: 500, right: 0, bottom: 500, left: 0 };

    expect(calculateCamera({ bounds, padding }, SIZE, 12).zoom).toBe(10);
  });
});

describe('calculateViewport', () => {
  it('returns the bounds of the whole canvas', () => {
    expect(calculateViewport({ center: CENTER, zoom: 15 }, SIZE).bounds).toEqual({
      west: expect.closeTo(106.69621, 5),
      south: expect.closeTo(10.76707, 5),
      east: expect.closeTo(106.70479, 5),
      north: expect.closeTo(10.78393, 5),
    });
  });
});
