/** The app holds the whole list to filter tiles, so it fits one response. */
export const MAX_BLOCK_COUNT = 500;
