import {
  type GeoJSONSource,
  Map as MapLibreMap,
  type MapMouseEvent,
  type StyleSpecification,
} from 'maplibre-gl';
import { BASEMAP_SOURCE_ID } from '../../../src/services/map/basemapLayers';
import {
  calculateCamera,
  calculateViewport,
  type CanvasSize,
  DEFAULT_ZOOM,
  MAX_ZOOM,
  MIN_ZOOM,
  OVERLAY_MAX_ZOOM,
} from '../../../src/services/map/camera';
import type {
  CameraTarget,
  MapCanvasProps,
  MapOverlayProps,
} from '../../../src/services/map/MapRenderer';
import { PRESS_TOLERANCE, resolveOverlayPress } from '../../../src/services/map/overlayPress';
import type { MarkerBitmaps } from './mapAssets';

declare global {
  interface Window {
    /** The mounted maps in mount order, for end-to-end tests. */
    quanhMaps?: MapLibreMap[];
  }
}

const GESTURES = ['dragPan', 'scrollZoom', 'doubleClickZoom', 'touchZoomRotate'] as const;

/**
 * Keeps one maplibre-gl map in step with a canvas and its overlays. Every change goes through one
 * composed style, which maplibre-gl diffs, so a new basemap cannot drop or reorder the overlays.
 */
export class BrowserMap {
  private readonly overlays = new Map<string, MapOverlayProps>();
  private map: MapLibreMap | null = null;
  private deferredTarget: CameraTarget | null = null;
  /** The last size above zero: a hidden screen has none. */
  private size: CanvasSize = { width: 0, height: 0 };
  private hasLoadedStyle = false;
  private isStyleUpdateQueued = false;

  constructor(private props: MapCanvasProps) {}

  mount(container: HTMLElement, bitmaps: MarkerBitmaps): void {
    const target = this.deferredTarget ?? this.props.initialCamera;
    this.size = measureElement(container);
    const map = new MapLibreMap({
      container,
      ...calculateCamera(target, this.size, DEFAULT_ZOOM),
      style: this.composeStyle(),
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      boxZoom: false,
      keyboard: false,
    });
    this.map = map;
    map.touchZoomRotate.disableRotation();
    map.getCanvas().tabIndex = -1;
    void map.once('style.load', () => {
      this.hasLoadedStyle = true;
      this.queueStyleUpdate();
    });
    map.on('styleimagemissing', ({ id }) => {
      const bitmap = bitmaps.get(id);
      if (bitmap) map.addImage(id, bitmap);
    });
    map.on('moveend', () => this.reportViewport(map));
    map.on('click', (event) => this.handleClick(event));
    map.on('error', (event) => {
      if ('sourceId' in event && event.sourceId === BASEMAP_SOURCE_ID)
        this.props.onBasemapError?.();
      else console.error(event.error);
    });
    window.quanhMaps = [...(window.quanhMaps ?? []), map];
    this.updateGestures();
    this.reportViewport(map);
  }

  unmount(): void {
    window.quanhMaps = window.quanhMaps?.filter((map) => map !== this.map);
    this.map?.remove();
    this.map = null;
    this.hasLoadedStyle = false;
  }

  setProps(props: MapCanvasProps): void {
    const previous = this.props;
    this.props = props;
    if (props.mapStyle !== previous.mapStyle) this.queueStyleUpdate();
    if (props.isInteractive !== previous.isInteractive) this.updateGestures();
  }

  setOverlay(overlay: MapOverlayProps): void {
    const previous = this.overlays.get(overlay.id);
    this.overlays.set(overlay.id, overlay);
    if (overlay.data !== previous?.data || overlay.layers !== previous.layers) {
      this.queueStyleUpdate();
    }
  }

  removeOverlay(id: string): void {
    this.overlays.delete(id);
    this.queueStyleUpdate();
  }

  moveCamera(target: CameraTarget, durationMs: number): void {
    if (!this.map) {
      this.deferredTarget = target;
      return;
    }
    const camera = calculateCamera(target, this.size, this.map.getZoom());
    this.map.easeTo({ ...camera, duration: durationMs });
  }

  /** Has no `glyphs`, so that maplibre-gl draws labels with the font from mapAssets.ts. */
  private composeStyle(): StyleSpecification {
    const sources = { ...this.props.mapStyle.sources };
    const layers = [...this.props.mapStyle.layers];
    for (const { id, data, clustering, layers: overlayLayers } of this.overlays.values()) {
      const cluster = clustering !== undefined;
      sources[id] = { type: 'geojson', data, maxzoom: OVERLAY_MAX_ZOOM, cluster, ...clustering };
      layers.push(...overlayLayers);
    }
    // maplibre-gl declares an older version of the style specification than the app's.
    return { version: 8, sources, layers } as StyleSpecification;
  }

  private queueStyleUpdate(): void {
    if (this.isStyleUpdateQueued) return;
    this.isStyleUpdateQueued = true;
    queueMicrotask(() => {
      this.isStyleUpdateQueued = false;
      if (this.hasLoadedStyle) this.map?.setStyle(this.composeStyle());
    });
  }

  private updateGestures(): void {
    for (const gesture of GESTURES) {
      if (this.props.isInteractive) this.map?.[gesture].enable();
      else this.map?.[gesture].disable();
    }
  }

  private reportViewport(map: MapLibreMap): void {
    const size = measureElement(map.getContainer());
    // A hidden screen has no size and keeps its last viewport.
    if (size.width === 0 || size.height === 0) return;
    this.size = size;
    const { lat, lng } = map.getCenter();
    const camera = { center: { lat, lng }, zoom: map.getZoom() };
    this.props.onViewportChange?.(calculateViewport(camera, size));
  }

  private handleClick({ target: map, point: { x, y }, lngLat: { lat, lng } }: MapMouseEvent): void {
    const hits = map.queryRenderedFeatures([
      [x - PRESS_TOLERANCE, y - PRESS_TOLERANCE],
      [x + PRESS_TOLERANCE, y + PRESS_TOLERANCE],
    ]);
    for (const { id, onPress } of [...this.overlays.values()].reverse()) {
      const source = map.getSource<GeoJSONSource>(id);
      const overlayHits = hits.filter((hit) => hit.source === id);
      if (onPress && source && overlayHits.length > 0) {
        void resolveOverlayPress(overlayHits, { lat, lng }, source).then(onPress);
        return;
      }
    }
    this.props.onPress?.({ lat, lng });
  }
}

function measureElement(element: HTMLElement): CanvasSize {
  return { width: element.clientWidth, height: element.clientHeight };
}
