import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getGridCell, listRadarCells } from '../../src/modules/radar/radar.rules.js';
import { calculateDistanceM } from '../../src/utils/geo.js';
import { BEN_THANH } from '../support/points.js';

const pointArbitrary = fc.record({
  lat: fc.double({ min: -85, max: 85, noNaN: true }),
  lng: fc.double({ min: -179, max: 179, noNaN: true }),
});

describe('the Radar grid', () => {
  it('has cells of 200 m by 200 m in Saigon', () => {
    const { west, south, east, north } = getGridCell(BEN_THANH).bounds;
    const corner = { lat: south, lng: west };

    const sidesM = [
      calculateDistanceM(corner, { lat: north, lng: west }),
      calculateDistanceM(corner, { lat: south, lng: east }),
    ];

    expect(sidesM.map(Math.round)).toEqual([200, 200]);
  });

  it("includes the viewer's own cell anywhere", () => {
    const property = fc.property(pointArbitrary, (point) => {
      expect(listRadarCells(point).map((cell) => cell.id)).toContain(getGridCell(point).id);
    });

    fc.assert(property, { seed: 7 });
  });
});
