export function usePresenceReporting(): void {}
