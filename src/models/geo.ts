export interface Point {
  lat: number;
  lng: number;
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Viewport {
  center: Point;
  zoom: number;
  bounds: Bounds;
}
