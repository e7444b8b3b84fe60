import type {
  GeoJSONSourceSpecification,
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { ComponentType, ReactNode, Ref } from 'react';
import type { Bounds, Point, Viewport } from '../../models/geo';

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export type CameraTarget = ({ center: Point; zoom?: number } | { bounds: Bounds }) & {
  /** The part of the map that sheets and controls cover. It applies to this move only. */
  padding?: MapPadding;
};

export interface MapHandle {
  moveCamera(target: CameraTarget, durationMs: number): void;
}

export interface MapCanvasProps {
  ref?: Ref<MapHandle>;
  mapStyle: StyleSpecification;
  initialCamera: CameraTarget;
  isInteractive: boolean;
  /** Called after the first layout and whenever the camera comes to rest. */
  onViewportChange?: (viewport: Viewport) => void;
  /** Called for a press that no overlay handles. */
  onPress?: (point: Point) => void;
  onBasemapError?: () => void;
  /** `Overlay` elements. They are drawn in mount order: keep them mounted and pass empty data. */
  children?: ReactNode;
}

export interface OverlayPress {
  /** The topmost feature under the finger. */
  feature: GeoJSON.Feature;
  /** The source features behind `feature`: the members of a cluster, or the feature itself. */
  members: GeoJSON.Feature[];
}

export interface MapOverlayProps {
  /** The source id that `layers` refer to. */
  id: string;
  data: GeoJSON.FeatureCollection;
  clustering?: Pick<
    GeoJSONSourceSpecification,
    'clusterRadius' | 'clusterMaxZoom' | 'clusterProperties'
  >;
  layers: LayerSpecification[];
  onPress?: (press: OverlayPress) => void;
}

/** A MapLibre implementation. Both components fill their parent. */
export interface MapRenderer {
  Canvas: ComponentType<MapCanvasProps>;
  Overlay: ComponentType<MapOverlayProps>;
}
