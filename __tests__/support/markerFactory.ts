export const NOW = Date.parse('2027-01-08T10:00:00Z');

/** A tile's flooding pin that is halfway through its two hours at `NOW`. */
export function buildTilePin(fields = {}) {
  return {
    id: 'pin-1',
    lat: 10.7745,
    lng: 106.7,
    category: 'flooding',
    createdAt: '2027-01-08T09:00:00Z',
    expiresAt: '2027-01-08T11:00:00Z',
    ...fields,
  };
}
