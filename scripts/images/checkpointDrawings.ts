import { MARKER_COLORS } from '../../src/constants/mapColors';
import { COLORS } from '../../src/constants/theme';
import {
  type CheckpointMarker,
  getCheckpointImage,
  MAX_CHECKPOINT_NUMBER,
} from '../../src/services/map/markerImages';
import { drawCircle, drawIcon, type Drawing, drawText } from './drawing';

const { outline, locked } = MARKER_COLORS;

function drawCheckpoint(
  marker: CheckpointMarker,
  size: number,
  color: string,
  symbol: string,
): Drawing {
  const content = drawCircle(size / 2, outline) + drawCircle(size / 2 - 2, color) + symbol;
  return { name: getCheckpointImage(marker), width: size, height: size, content };
}

export async function drawCheckpointImages(): Promise<Drawing[]> {
  const numbered = Array.from({ length: MAX_CHECKPOINT_NUMBER }, async (_, index) => {
    const { content } = await drawText(`${index + 1}`, 14, outline);
    return drawCheckpoint(index + 1, 34, COLORS.light.accent, content);
  });
  return [
    ...(await Promise.all(numbered)),
    drawCheckpoint('unlocked', 28, COLORS.light.success, drawIcon('check-bold', 14, outline)),
    drawCheckpoint('locked', 28, locked, drawIcon('lock', 13, outline)),
  ];
}
