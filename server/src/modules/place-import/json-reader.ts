import { pointOnFeature } from '@turf/point-on-feature';
import { z } from 'zod';
import type { Point } from '../../utils/geo.js';
import { buildTags, type SourceRecord } from './source-record.js';

const positionSchema = z.array(z.number()).min(2);
const lineSchema = z.array(positionSchema).min(2);
const polygonSchema = z.array(z.array(positionSchema).min(4)).min(1);

const geometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: positionSchema }),
  z.object({ type: z.literal('MultiPoint'), coordinates: z.array(positionSchema).min(1) }),
  z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
  z.object({ type: z.literal('MultiLineString'), coordinates: z.array(lineSchema).min(1) }),
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
  z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygonSchema).min(1) }),
]);

const propertiesSchema = z.record(z.string(), z.unknown()).nullish();

const geoJsonSchema = z.object({
  crs: z.object({ properties: z.object({ name: z.string() }) }).nullish(),
  features: z.array(
    z.object({
      id: z.unknown().optional(),
      properties: propertiesSchema,
      // A feature without a usable geometry is skipped; it does not fail the file.
      geometry: geometrySchema.nullable().catch(null),
    }),
  ),
});

const overpassPointSchema = z.object({ lat: z.number(), lon: z.number() });

const overpassSchema = z.object({
  remark: z.string().optional(),
  elements: z.array(
    overpassPointSchema.partial().extend({
      type: z.string(),
      id: z.number(),
      center: overpassPointSchema.optional(),
      tags: propertiesSchema,
    }),
  ),
});

function parseDocument<Output>(schema: z.ZodType<Output>, document: unknown): Output {
  const result = schema.safeParse(document);
  if (result.success) return result.data;
  const firstProblem = z.prettifyError({ issues: result.error.issues.slice(0, 1) });
  throw new Error(`Expected a GeoJSON FeatureCollection or Overpass JSON.\n${firstProblem}`);
}

/** GDAL writes the tags that have no column into `other_tags`, as `"key"=>"value"` pairs. */
function parseOtherTags(otherTags: unknown): [string, unknown][] {
  if (typeof otherTags !== 'string') return [];
  return Array.from(
    otherTags.matchAll(/"([^"]+)"=>"((?:[^"\\]|\\.)*)"/g),
    ([, key = '', value = '']) => [key, value.replace(/\\(.)/g, '$1')],
  );
}

function findInteriorPoint(geometry: z.output<typeof geometrySchema>): Point {
  const [lng = NaN, lat = NaN] = pointOnFeature(geometry).geometry.coordinates;
  return { lat, lng };
}

function readGeoJsonRecords({ crs, features }: z.output<typeof geoJsonSchema>): SourceRecord[] {
  if (crs && !/(CRS84|:4326)$/.test(crs.properties.name)) {
    throw new Error(
      `crs=${crs.properties.name} is not WGS 84 longitude and latitude. Convert projected coordinates first: ogr2ogr -t_srs EPSG:4326 output.geojson input.geojson`,
    );
  }
  return features.map(({ id, properties, geometry }, index) => ({
    location: `feature ${index + 1}`,
    point: geometry ? findInteriorPoint(geometry) : undefined,
    tags: buildTags([
      ['id', id],
      ...parseOtherTags(properties?.other_tags),
      ...Object.entries(properties ?? {}),
    ]),
  }));
}

function readOverpassRecords({
  remark,
  elements,
}: z.output<typeof overpassSchema>): SourceRecord[] {
  // Overpass reports a timeout in `remark` and still returns the elements found until then.
  if (remark?.includes('error')) throw new Error(`The Overpass result is incomplete: ${remark}`);
  return elements.map((element) => {
    const osmId = `${element.type}/${element.id}`;
    const { lat, lon } = element.center ?? element;
    return {
      location: osmId,
      point: lat === undefined || lon === undefined ? undefined : { lat, lng: lon },
      tags: buildTags([...Object.entries(element.tags ?? {}), ['osm_id', osmId]]),
    };
  });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new Error(`The file is not valid JSON. ${String(cause)}`, { cause });
  }
}

/** Reads GeoJSON or Overpass JSON. */
export function readJsonRecords(text: string): SourceRecord[] {
  const document = parseJson(text);
  return document instanceof Object && 'elements' in document
    ? readOverpassRecords(parseDocument(overpassSchema, document))
    : readGeoJsonRecords(parseDocument(geoJsonSchema, document));
}
