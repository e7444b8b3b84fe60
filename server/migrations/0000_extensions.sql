CREATE EXTENSION IF NOT EXISTS unaccent;
--> statement-breakpoint
CREATE EXTENSION IF NOT EXISTS pg_trgm;

--> statement-breakpoint
-- unaccent() is only STABLE, so an index needs this wrapper. Both names are schema-qualified
-- because pg_restore runs with an empty search_path.
CREATE FUNCTION normalize_search_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN lower(public.unaccent('public.unaccent'::regdictionary, value));
--> statement-breakpoint
-- The geohash of precision 7: 18 longitude bits interleaved with 17 latitude bits, in base 32.
CREATE FUNCTION encode_geohash7(lat double precision, lng double precision) RETURNS text
LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
DECLARE
  lng_bits bigint := least(floor((lng + 180) / 360 * 2 ^ 18), 2 ^ 18 - 1);
  lat_bits bigint := least(floor((lat + 90) / 180 * 2 ^ 17), 2 ^ 17 - 1);
  bits bigint := 0;
  geohash text := '';
BEGIN
  FOR bit_index IN 0..17 LOOP
    bits := bits
      | (((lng_bits >> bit_index) & 1) << (2 * bit_index))
      | (((lat_bits >> bit_index) & 1) << (2 * bit_index + 1));
  END LOOP;
  FOR shift IN REVERSE 30..0 BY 5 LOOP
    geohash := geohash || substr('0123456789bcdefghjkmnpqrstuvwxyz', ((bits >> shift) & 31)::int + 1, 1);
  END LOOP;
  RETURN geohash;
END
$$;
