import express from 'express';
import type { Feature } from 'geojson';
import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { createBasemapRouter } from '../../dev/basemap/basemap-router.js';
import { expandStreetGrids } from '../../dev/basemap/street-grid.js';

const app = express().use(createBasemapRouter());

/** Returns a square of about 220 m around 0°, 0°. */
function createSquare(properties: Feature['properties']): Feature {
  const ring = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ].map((corner) => corner.map((value) => value / 1000));
  return { type: 'Feature', properties, geometry: { type: 'Polygon', coordinates: [ring] } };
}

function createSingleBlockGrid(): Feature {
  const offsetsM = [-50, 50];
  return createSquare({
    origin: [0, 0],
    bearing: 0,
    lotSizeM: 30,
    alongOffsetsM: offsetsM,
    acrossOffsetsM: offsetsM,
  });
}

describe('dev basemap', () => {
  it('serves the named streets of the schematic', { timeout: 30_000 }, async () => {
    const response = await request(app)
      .get('/dev/basemap/tiles/14/13048/7698.mvt')
      .responseType('blob');

    expect(String(response.body)).toContain('Nguyễn Huệ');
  });

  it.each(['17/0/0', '1/2/0', 'a/0/0'])('returns 404 for tile %s', async (tile) => {
    const response = await request(app).get(`/dev/basemap/tiles/${tile}.mvt`);

    expect(response.status).toBe(404);
  });

  it('serves an empty glyph range', async () => {
    const response = await request(app).get('/dev/basemap/fonts/Roboto%20Medium/0-255.pbf');

    expect(response).toMatchObject({ status: 200, headers: { 'content-length': '0' } });
  });
});

describe('expandStreetGrids', () => {
  it('adds one street for each offset', () => {
    expect(expandStreetGrids({ street_grid: [createSingleBlockGrid()] }).road).toHaveLength(4);
  });

  it('adds nothing on water', () => {
    const layers = { street_grid: [createSingleBlockGrid()], water: [createSquare({})] };

    expect(expandStreetGrids(layers)).toMatchObject({ road: [], building: [] });
  });
});
