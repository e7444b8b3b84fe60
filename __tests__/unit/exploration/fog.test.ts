import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { decode, decode_bbox, neighbor } from 'ngeohash';
import { buildCellGrid, buildFogRectangles } from '../../../src/services/exploration/fog';
import { buildFogFeatures, buildFogLayers } from '../../../src/services/exploration/fogLayers';
import { isInBounds } from '../../../src/utils/geo';

const ORIGIN_CELL_ID = 'w3gvk1c';
const CITY_VIEWPORT = { west: 106.6, south: 10.7, east: 107, north: 11.1 };

/** A block of cells north-east of the origin, `step` cells apart. */
function createCellIds({ rowCount, columnCount, step = 1 }) {
  return Array.from({ length: rowCount * columnCount }, (_, index) =>
    neighbor(ORIGIN_CELL_ID, [
      Math.floor(index / columnCount) * step,
      (index % columnCount) * step,
    ]),
  );
}

function buildFog(cellIds, viewport = CITY_VIEWPORT) {
  return buildFogRectangles(buildCellGrid(cellIds), viewport);
}

function countCoveringRectangles(rectangles, cellId) {
  const { latitude: lat, longitude: lng } = decode(cellId);
  return rectangles.filter((rectangle) => isInBounds({ lat, lng }, rectangle)).length;
}

it('covers the map with one rectangle when no cell is explored', () => {
  expect(buildFog([])).toEqual([expect.objectContaining({ west: -180, east: 180 })]);
});

it('leaves an opening with exactly the bounds of the explored cell', () => {
  const [south, west, north, east] = decode_bbox(ORIGIN_CELL_ID);

  expect(buildFog([ORIGIN_CELL_ID])).toMatchObject([
    { north: south },
    { south, north, east: west },
    { south, north, west: east },
    { south: north },
  ]);
});

it('merges the fog around a block of 10,000 cells into four rectangles', () => {
  expect(buildFog(createCellIds({ rowCount: 100, columnCount: 100 }))).toHaveLength(4);
});

it('reveals all of 5,000 separate cells', () => {
  const cellIds = createCellIds({ rowCount: 50, columnCount: 100, step: 2 });

  const rectangles = buildFog(cellIds);

  expect(cellIds.filter((id) => countCoveringRectangles(rectangles, id) > 0)).toEqual([]);
});

it('covers each unexplored cell exactly once', () => {
  const exploredIds = createCellIds({ rowCount: 5, columnCount: 5, step: 2 });
  const otherIds = createCellIds({ rowCount: 12, columnCount: 12 }).filter(
    (id) => !exploredIds.includes(id),
  );

  const rectangles = buildFog(exploredIds);

  expect(otherIds.filter((id) => countCoveringRectangles(rectangles, id) !== 1)).toEqual([]);
});

it('gives the same fog for repeated and unordered cell ids', () => {
  const cellIds = createCellIds({ rowCount: 3, columnCount: 3, step: 2 });

  expect(buildFog([...cellIds, ...cellIds].reverse())).toEqual(buildFog(cellIds));
});

it('ignores cells far from the viewport', () => {
  const hanoiViewport = { west: 105.8, south: 21, east: 105.9, north: 21.1 };

  expect(buildFog([ORIGIN_CELL_ID], hanoiViewport)).toHaveLength(1);
});

it.each(['light', 'dark'])('builds valid %s layers', (scheme) => {
  const sources = { fog: { type: 'geojson', data: buildFogFeatures(buildFog([ORIGIN_CELL_ID])) } };

  expect(validateStyleMin({ version: 8, sources, layers: buildFogLayers(scheme) })).toEqual([]);
});
