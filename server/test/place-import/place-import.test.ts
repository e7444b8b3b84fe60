import { describe, expect } from 'vitest';
import { places } from '../../src/db/schema/places.js';
import { formatImportReport } from '../../src/modules/place-import/import-report.js';
import { importPlaces } from '../../src/modules/place-import/place-import.service.js';
import { insertTestPlace } from '../support/place-factory.js';
import { it } from '../support/test-server.js';

const MARKET = { name: 'Chợ Mới', type: 'market', lat: 10.77, lng: 106.69 };
const MARKET_CSV = 'name,type,lat,lng\nChợ Mới,market,10.77,106.69\n';
const MARKET_POINT = { type: 'Point', coordinates: [106.69, 10.77] };
const MARKET_TAGS = { name: 'Chợ Mới', amenity: 'marketplace' };
const MARKET_RING = [
  [106.68, 10.76],
  [106.7, 10.76],
  [106.7, 10.78],
  [106.68, 10.78],
  [106.68, 10.76],
];

function buildGeoJson(properties, geometry = MARKET_POINT, members = {}) {
  return JSON.stringify({
    type: 'FeatureCollection',
    features: [{ type: 'Feature', properties, geometry }],
    ...members,
  });
}

function buildOverpassJson(...elements) {
  return JSON.stringify({
    elements: elements.map((element, id) => ({ id, tags: MARKET_TAGS, ...element })),
  });
}

function importFile(server, content, onProgress = () => undefined) {
  return importPlaces(server.context, Buffer.from(content), onProgress);
}

function selectPlaces(server) {
  return server.database.select().from(places);
}

describe('importPlaces', () => {
  it.for([
    ['a GeoJSON point', buildGeoJson(MARKET_TAGS)],
    [
      'a GeoJSON multipolygon',
      buildGeoJson(MARKET_TAGS, { type: 'MultiPolygon', coordinates: [[MARKET_RING]] }),
    ],
    ['an Overpass node', buildOverpassJson({ type: 'node', lat: 10.77, lon: 106.69 })],
    [
      'an Overpass way with a center',
      buildOverpassJson({ type: 'way', center: { lat: 10.77, lon: 106.69 } }),
    ],
    ['CSV with a byte order mark and X, Y', '\uFEFFX,Y,type,name\n106.69,10.77,market,Chợ Mới'],
    ['CSV with semicolons and decimal commas', 'name;type;lat;lng\r\nChợ Mới;market;10,77;106,69'],
    [
      'CSV with other header spellings',
      'Place Name,CATEGORY,Latitude, Longitude\nChợ Mới,Market,10.77,106.69',
    ],
    ['CSV with Vietnamese headers', 'Tên\tLoại\tVĩ độ\tKinh độ\nChợ Mới\tChợ\t10.77\t106.69'],
    ['CSV with a title row', `Places, January\n\n${MARKET_CSV}`],
    ['CSV with empty rows', 'name,type,lat,lng\n\n,,,\nChợ Mới,market,10.77,106.69\n,,,\n'],
    ['CSV with full-width characters', 'name,type,lat,lng\nChợ Mới,ｍａｒｋｅｔ,１０.７７,106.69'],
    ['CSV in NFD', MARKET_CSV.normalize('NFD')],
  ])('reads %s', async ([, content], { server }) => {
    await importFile(server, content);

    expect(await selectPlaces(server)).toMatchObject([
      {
        ...MARKET,
        lat: expect.closeTo(10.77, 6),
        lng: expect.closeTo(106.69, 6),
        source: 'import',
      },
    ]);
  });

  it.for([
    [{ amenity: 'place_of_worship', religion: 'buddhist' }, 'temple'],
    [{ amenity: 'place_of_worship', religion: 'christian' }, 'other'],
    [{ shop: 'coffee' }, 'cafe'],
    [{ type: 'multipolygon', leisure: 'park' }, 'park'],
    [{ tourism: 'museum' }, 'other'],
  ])('maps the tags %j to type=%s', async ([tags, type], { server }) => {
    await importFile(server, buildGeoJson({ name: 'An Lạc', ...tags }));

    expect(await selectPlaces(server)).toMatchObject([{ type }]);
  });

  it("takes the English name from GDAL's other_tags", async ({ server }) => {
    await importFile(
      server,
      buildGeoJson({ name: 'Chợ Mới', other_tags: '"name:en"=>"New Market"' }),
    );

    expect(await selectPlaces(server)).toMatchObject([{ name: 'New Market', nameVi: 'Chợ Mới' }]);
  });

  it.for(['name:vi', 'name:en'])('names a place that has only %s', async (key, { server }) => {
    await importFile(server, buildGeoJson({ [key]: 'An Lạc' }));

    expect(await selectPlaces(server)).toMatchObject([{ name: 'An Lạc', nameVi: null }]);
  });

  it('imports two records of one name with different OpenStreetMap ids', async ({ server }) => {
    const node = { type: 'node', lat: 10.77, lon: 106.69 };

    await importFile(server, buildOverpassJson(node, node));

    expect(await selectPlaces(server)).toHaveLength(2);
  });

  it('changes nothing when run twice', async ({ server }) => {
    await importFile(server, MARKET_CSV);
    const expectedPlaces = await selectPlaces(server);
    server.clock.advance(1000);

    await importFile(server, MARKET_CSV);

    expect(await selectPlaces(server)).toEqual(expectedPlaces);
  });

  it('skips a place that a user already added', async ({ server }) => {
    await insertTestPlace(server, { ...MARKET, name: 'cho moi', source: 'user' });

    const report = await importFile(server, MARKET_CSV);

    expect(report.skipped).toEqual([{ location: 'line 2', reason: 'duplicate' }]);
  });

  it('reports what it imported and skipped, with the lines', async ({ server }) => {
    const content = `${MARKET_CSV}\n,cafe,10.7,106.6\nChợ Mới,market,10.77,106.69\nHẻm,cafe,,`;

    const report = await importFile(server, content);

    expect(formatImportReport(report).split('\n')).toEqual([
      'Imported: 1',
      '  market: 1',
      'Skipped: 3',
      '  no name: 1 (line 4)',
      '  repeated in the file: 1 (line 5)',
      '  no readable coordinates: 1 (line 6)',
    ]);
  });

  it('reports progress', async ({ server }) => {
    const messages = [];

    await importFile(server, MARKET_CSV, (message) => messages.push(message));

    expect(messages).toEqual(['Read 1 records', 'Checked 1 of 1', 'Wrote 1 of 1']);
  });

  it.for([
    ['an empty file', '', 'empty'],
    ['UTF-16', Buffer.from(`\uFEFF${MARKET_CSV}`, 'utf16le'), 'not UTF-8'],
    ['truncated JSON', buildGeoJson(MARKET_TAGS).slice(0, -3), 'not valid JSON'],
    ['other JSON', '{"places":[]}', 'Expected a GeoJSON FeatureCollection'],
    [
      'a projected CRS',
      buildGeoJson(MARKET_TAGS, MARKET_POINT, { crs: { properties: { name: 'EPSG:32648' } } }),
      'crs=EPSG:32648',
    ],
    ['metres without a CRS', 'name,x,y\nChợ Mới,685327.2,1189821.8', 'projected metres'],
    [
      'an Overpass timeout',
      '{"elements":[],"remark":"runtime error: Query timed out"}',
      'incomplete',
    ],
    ['CSV without coordinates', 'name,type\nChợ Mới,market', 'no CSV header'],
    ['unquoted decimal commas', `${MARKET_CSV}Hẻm,cafe,10,78,106,7`, 'line 3 has 6 columns'],
    ['an unclosed quote', `${MARKET_CSV}"Hẻm,cafe,10.78,106.7`, 'Quote Not Closed'],
  ])('refuses %s with the cause and writes nothing', async ([, content, cause], { server }) => {
    await expect(importFile(server, content)).rejects.toThrow(cause);

    expect(await selectPlaces(server)).toEqual([]);
  });
});
