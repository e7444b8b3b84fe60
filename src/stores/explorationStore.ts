import type { AddExploredCellsRequest } from '../services/api/generated';
import type { StoreDefinition } from './StoreRegistry';

type ExploredCell = AddExploredCellsRequest['cells'][number];

interface ExplorationState {
  /** Explored cells that the server has not acknowledged, oldest first. */
  pendingCells: ExploredCell[];
  addCell: (cell: ExploredCell) => void;
  removeCells: (cells: ExploredCell[]) => void;
}

export const explorationStore: StoreDefinition<ExplorationState> = {
  name: 'exploration',
  scope: 'account',
  create: (set, get) => ({
    pendingCells: [],
    addCell(cell) {
      const { pendingCells } = get();
      if (pendingCells.some(({ cellId }) => cellId === cell.cellId)) return;
      set({ pendingCells: [...pendingCells, cell] });
    },
    removeCells: (cells) =>
      set(({ pendingCells }) => ({
        pendingCells: pendingCells.filter((cell) => !cells.includes(cell)),
      })),
  }),
};
