import {
  COVER_PALETTES,
  LANDMARKS,
  type CoverPalette,
  type Landmark,
} from '../../constants/worldArtwork';
import { createSampler, selectVariant } from '../../utils/variants';

export const SCENE_WIDTH = 400;
export const SCENE_HEIGHT = 240;
export const HORIZON_Y = 196;

const TOWER_WIDTH = 25;
const HOUSE_WIDTH = 22;
/** The left edges of the shophouses. They leave the middle to the landmark. */
const HOUSE_POSITIONS = [0, 22, 44, 66, 88, 290, 312, 334, 356, 378];

export interface CoverScene {
  palette: CoverPalette;
  landmark: Landmark;
  sun: { x: number; y: number };
  /** Path data of the far skyline, the near shophouses and their lit windows. */
  towers: string;
  houses: string;
  windows: string;
}

/** A riverside street at some time of day, the same on every phone for one `worldId`. */
export function buildCoverScene(worldId: string): CoverScene {
  const sample = createSampler(worldId);
  const towers = Array.from({ length: SCENE_WIDTH / TOWER_WIDTH }, (_, index) => {
    const height = 34 + sample(index, 62);
    const antenna = sample(index + 7, 4) === 0 ? 'h9v-12h2v12h10' : 'h21';
    return `M${index * TOWER_WIDTH} ${HORIZON_Y}v${-height}${antenna}v14h4V${HORIZON_Y}Z`;
  });
  const houses = HOUSE_POSITIONS.map((x, index) => ({
    x,
    floorCount: 2 + sample(index + 16, 3),
    roof: sample(index + 20, 2) === 0 ? `l11-9 11 9` : `h3v-4h16v4h3`,
  }));
  return {
    palette: selectVariant(COVER_PALETTES, worldId),
    landmark: selectVariant(LANDMARKS, `${worldId}/landmark`),
    sun: { x: (sample(1, 2) === 0 ? 110 : 250) + sample(2, 40), y: 72 + sample(3, 24) },
    towers: towers.join(''),
    houses: houses
      .map(
        ({ x, floorCount, roof }) => `M${x} ${HORIZON_Y}v${-floorCount * 13}${roof}V${HORIZON_Y}Z`,
      )
      .join(''),
    windows: houses
      .flatMap(({ x, floorCount }) =>
        Array.from({ length: floorCount * 2 }, (_, index) => ({
          left: x + HOUSE_WIDTH / 2 + (index % 2 === 0 ? -6 : 2),
          top: HORIZON_Y - 10 - Math.floor(index / 2) * 13,
        })).filter((_, index) => sample(x + index, 5) < 3),
      )
      .map(({ left, top }) => `M${left} ${top}h4v6h-4Z`)
      .join(''),
  };
}
