import { Asset } from 'expo-asset';
import labelFontAsset from '../../../assets/fonts/BeVietnamPro-SemiBold.ttf';
import { LABEL_FONT_STACK } from '../../../src/services/map/labelLayers';
import { MARKER_IMAGE_ASSETS } from '../../../src/services/map/markerImageAssets.gen';

export type MarkerBitmaps = Map<string, ImageBitmap>;

async function loadBitmap(asset: number): Promise<ImageBitmap> {
  const response = await fetch(Asset.fromModule(asset).uri);
  return createImageBitmap(await response.blob());
}

/** maplibre-gl draws labels with the CSS font that has the name of the style's `text-font`. */
async function registerLabelFont(): Promise<void> {
  const source = `url("${Asset.fromModule(labelFontAsset).uri}")`;
  document.fonts.add(await new FontFace(LABEL_FONT_STACK[0], source).load());
}

async function loadMapAssets(): Promise<MarkerBitmaps> {
  const entries = Object.entries(MARKER_IMAGE_ASSETS).map(
    async ([name, asset]) => [name, await loadBitmap(asset)] as const,
  );
  const [bitmaps] = await Promise.all([Promise.all(entries), registerLabelFont()]);
  return new Map(bitmaps);
}

/** Loads at start-up, so that a map that mounts while the browser is offline has its markers. */
export const mapAssetsPromise = loadMapAssets();
