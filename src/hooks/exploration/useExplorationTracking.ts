export function useExplorationTracking(): void {}
