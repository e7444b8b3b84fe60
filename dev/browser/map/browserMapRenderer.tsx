import 'maplibre-gl/dist/maplibre-gl.css';
import {
  createContext,
  type CSSProperties,
  type ReactElement,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type {
  MapCanvasProps,
  MapOverlayProps,
  MapRenderer,
} from '../../../src/services/map/MapRenderer';
import { BrowserMap } from './BrowserMap';
import { mapAssetsPromise } from './mapAssets';

const CONTAINER_STYLE: CSSProperties = { position: 'absolute', inset: 0 };

const BrowserMapContext = createContext<BrowserMap | null>(null);

function BrowserMapCanvas(props: MapCanvasProps): ReactElement {
  const { ref, children } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [browserMap] = useState(() => new BrowserMap(props));

  useImperativeHandle(ref, () => browserMap, [browserMap]);
  useEffect(() => browserMap.setProps(props));

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    let isUnmounted = false;
    // Like the phone's map, this one mounts at the first non-zero size.
    const observer = new ResizeObserver(() => {
      if (container.clientWidth === 0 || container.clientHeight === 0) return;
      observer.disconnect();
      void mapAssetsPromise.then((bitmaps) => {
        if (!isUnmounted) browserMap.mount(container, bitmaps);
      });
    });
    observer.observe(container);
    return () => {
      isUnmounted = true;
      observer.disconnect();
      browserMap.unmount();
    };
  }, [browserMap]);

  return (
    <BrowserMapContext value={browserMap}>
      <div ref={containerRef} style={CONTAINER_STYLE} data-testid="map-canvas" aria-hidden />
      {children}
    </BrowserMapContext>
  );
}

function BrowserMapOverlay(props: MapOverlayProps): null {
  const browserMap = use(BrowserMapContext);
  useEffect(() => browserMap?.setOverlay(props));
  useEffect(() => () => browserMap?.removeOverlay(props.id), [browserMap, props.id]);
  return null;
}

export const browserMapRenderer: MapRenderer = {
  Canvas: BrowserMapCanvas,
  Overlay: BrowserMapOverlay,
};
