import sharp from 'sharp';
import { ApiError } from '../../http/api-error.js';
import { PHOTO_RULES, type PhotoSize } from './photos.rules.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
// A small file can declare a huge image, and decoding takes memory for every pixel.
const MAX_PIXEL_COUNT = 25_000_000;
const THUMBNAIL_EDGE_PX = 480;
const JPEG_QUALITY = 82;

function throwUnsupportedImage(): never {
  throw new ApiError(
    'unsupported_media_type',
    `photo is not a readable image in formats=${ACCEPTED_FORMATS.join(',')}`,
  );
}

/** sharp writes no metadata unless it is asked to. */
function encodeJpeg(image: Buffer, maxEdgePx: number): Promise<Buffer> {
  return sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

/** Returns upright JPEGs without metadata. The format comes from the bytes, not the file name. */
export async function encodePhoto(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  if (upload.length === 0) throwUnsupportedImage();
  const { format, width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(throwUnsupportedImage);
  if (!ACCEPTED_FORMATS.includes(format)) throwUnsupportedImage();
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'payload_too_large',
      `pixelCount=${width * height} exceeds maxPixelCount=${MAX_PIXEL_COUNT}`,
    );
  }
  const full = await encodeJpeg(upload, PHOTO_RULES.maxEdgePx).catch(throwUnsupportedImage);
  return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_EDGE_PX) };
}
