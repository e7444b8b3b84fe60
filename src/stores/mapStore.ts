import type { Bounds, Viewport } from '../models/geo';
import type { Pin, PinCategory } from '../services/api/generated';
import type { StoreDefinition } from './StoreRegistry';

export type MapSheetRoute =
  | { type: 'pin'; pinId: string }
  | { type: 'pinArea'; bounds: Bounds }
  | { type: 'pinGroup'; pinIds: string[] }
  | { type: 'pulse' | 'radar' | 'timeMachine' | 'surprise' | 'search' };

const PIN_SHEET_TYPES: MapSheetRoute['type'][] = ['pin', 'pinGroup', 'pinArea'];

interface MapState {
  viewport: Viewport | null;
  /** The last sheet is shown; closing it returns to the one before. */
  sheets: MapSheetRoute[];
  /** Empty shows every category. */
  categories: PinCategory[];
  isHeatmapVisible: boolean;
  hasBasemapFailed: boolean;
  /** Time Machine's position in epoch milliseconds. Null is the live map. */
  timestamp: number | null;
  /** The user's latest pin, drawn from the server's response before any tile holds it. */
  postedPin: Pin | null;
  openSheet: (sheet: MapSheetRoute) => void;
  closeSheet: () => void;
  /** Closes the sheets of pins and leaves a tool's sheet open. */
  clearSelection: () => void;
  /** Returns to the live map and leaves the sheets of pins open. */
  closeTimeMachine: () => void;
  /** The heatmap ignores categories, so both of these return to the pins. */
  toggleCategory: (category: PinCategory) => void;
  clearCategories: () => void;
}

export const mapStore: StoreDefinition<MapState> = {
  name: 'map',
  scope: 'memory',
  create: (set) => ({
    viewport: null,
    sheets: [],
    categories: [],
    isHeatmapVisible: false,
    hasBasemapFailed: false,
    timestamp: null,
    postedPin: null,
    openSheet: (sheet) =>
      set(({ sheets }) => ({
        sheets: [...sheets.filter(({ type }) => type !== sheet.type), sheet],
        postedPin: null,
        isHeatmapVisible: false,
      })),
    clearSelection: () =>
      set(({ sheets }) => ({
        sheets: sheets.filter(({ type }) => !PIN_SHEET_TYPES.includes(type)),
        postedPin: null,
      })),
    closeSheet: () =>
      set(({ sheets, timestamp }) => ({
        sheets: sheets.slice(0, -1),
        timestamp: sheets.at(-1)?.type === 'timeMachine' ? null : timestamp,
      })),
    closeTimeMachine: () =>
      set(({ sheets }) => ({
        sheets: sheets.filter(({ type }) => type !== 'timeMachine'),
        timestamp: null,
      })),
    toggleCategory: (category) =>
      set(({ categories }) => ({
        categories: categories.includes(category)
          ? categories.filter((other) => other !== category)
          : [...categories, category],
        isHeatmapVisible: false,
      })),
    clearCategories: () => set({ categories: [], isHeatmapVisible: false }),
  }),
};

export function selectTopSheet({ sheets }: MapState): MapSheetRoute | undefined {
  return sheets.at(-1);
}
