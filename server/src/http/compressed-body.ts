import { hash } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import type { Request, Response } from 'express';

/** A JSON response that is compressed once and sent many times. */
export interface CompressedBody {
  gzipBytes: Buffer;
  etag: string;
}

// The result is a view of zlib's output chunk, and the default would keep 16 KB alive for each body.
const GZIP_CHUNK_SIZE = 512;

export function compressJson(value: unknown): CompressedBody {
  const json = JSON.stringify(value);
  return {
    gzipBytes: gzipSync(json, { chunkSize: GZIP_CHUNK_SIZE }),
    // Weak, because it stands for both the compressed and the plain bytes.
    etag: `W/"${hash('sha1', json, 'base64url')}"`,
  };
}

/** Clients may store the body, but must revalidate it before each use. */
export function sendCompressedBody(
  request: Request,
  response: Response,
  { gzipBytes, etag }: CompressedBody,
): void {
  response.setHeader('ETag', etag);
  response.setHeader('Vary', 'Accept-Encoding');
  response.setHeader('Cache-Control', 'public, no-cache, no-transform');
  // `request.fresh` ignores the ETag beside `Cache-Control: no-cache`, which fetch sends with it.
  if (request.headers['if-none-match']?.includes(etag)) {
    response.status(304).end();
    return;
  }
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  const acceptsGzip = request.acceptsEncodings('gzip') !== false;
  if (acceptsGzip) response.setHeader('Content-Encoding', 'gzip');
  const bytes = acceptsGzip ? gzipBytes : gunzipSync(gzipBytes);
  response.setHeader('Content-Length', bytes.length);
  response.end(bytes);
}
