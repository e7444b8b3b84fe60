import { resolveMarkerPress } from '../../../src/services/map/markerPress';
import { buildMarkers, fromMarkerFeature } from '../../../src/services/map/markers';
import { buildTilePin, NOW } from '../../support/markerFactory';

const CLUSTER = { lat: 10.77, lng: 106.7, pinCount: 7, categoryCounts: { food: 5, traffic: 2 } };

function buildTileMarkers({ pins = [], clusters = [] }, filter = {}) {
  return buildMarkers([{ pins, clusters }], {
    categories: [],
    blockedUserIds: new Set(),
    time: NOW,
    ...filter,
  });
}

describe('buildMarkers', () => {
  it('gives a pin the remaining share of its lifetime', () => {
    expect(buildTileMarkers({ pins: [buildTilePin()] })).toMatchObject([{ freshness: 0.5 }]);
  });

  it('drops a cached pin at the moment it expires', () => {
    expect(
      buildTileMarkers({ pins: [buildTilePin({ expiresAt: '2027-01-08T10:00:00Z' })] }),
    ).toEqual([]);
  });

  it('marks a pin as scheduled before its event time', () => {
    const pin = buildTilePin({ category: 'event', eventAt: '2027-01-08T10:30:00Z' });

    expect(buildTileMarkers({ pins: [pin] })).toMatchObject([
      { variant: 'scheduled', freshness: 1 },
    ]);
  });

  it('drops the pins of a blocked author', () => {
    const pins = [buildTilePin({ authorId: 'user-2' })];

    expect(buildTileMarkers({ pins }, { blockedUserIds: new Set(['user-2']) })).toEqual([]);
  });

  it('gives a cluster its most frequent category', () => {
    expect(buildTileMarkers({ clusters: [CLUSTER] })).toMatchObject([
      { category: 'food', pinCount: 7 },
    ]);
  });

  it('counts only the selected categories of a cluster', () => {
    expect(buildTileMarkers({ clusters: [CLUSTER] }, { categories: ['traffic'] })).toMatchObject([
      { category: 'traffic', pinCount: 2 },
    ]);
  });

  it('drops a cluster that has no selected category', () => {
    expect(buildTileMarkers({ clusters: [CLUSTER] }, { categories: ['deal'] })).toEqual([]);
  });
});

describe('fromMarkerFeature', () => {
  it('gives a cluster that MapLibre merged the point of its geometry', () => {
    const feature = {
      geometry: { type: 'Point', coordinates: [106.7, 10.77] },
      properties: { cluster_id: 7, pinCount: 3 },
    };

    expect(fromMarkerFeature(feature)).toMatchObject({ lat: 10.77, lng: 106.7, pinCount: 3 });
  });
});

describe('resolveMarkerPress', () => {
  const first = { pinId: 'pin-1', lat: 10.77, lng: 106.7 };
  const distant = { pinId: 'pin-2', lat: 10.771, lng: 106.7 };
  const serverCluster = { lat: 10.77, lng: 106.7 };

  it('opens a single pin', () => {
    expect(resolveMarkerPress([first], 15, 18)).toEqual({ type: 'pin', pinId: 'pin-1' });
  });

  it('zooms in on pins that can separate', () => {
    expect(resolveMarkerPress([first, distant], 13, 18)).toMatchObject({ type: 'zoom', zoom: 15 });
  });

  it('lists pins at one point', () => {
    expect(resolveMarkerPress([first, { ...first, pinId: 'pin-2' }], 13, 18)).toEqual({
      type: 'pinGroup',
      pinIds: ['pin-1', 'pin-2'],
    });
  });

  it("lists the area of a server's cluster at the last zoom", () => {
    expect(resolveMarkerPress([serverCluster], 18, 18).type).toBe('pinArea');
  });
});
