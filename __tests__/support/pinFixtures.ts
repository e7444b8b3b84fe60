export const NOW = Date.parse('2027-01-08T10:00:00Z');

/** Another user's flooding pin at the device's default position, live at `NOW`. */
export function buildPin(fields = {}) {
  return {
    id: 'pin-1',
    lat: 10.7745,
    lng: 106.7,
    authorId: 'user-2',
    author: { id: 'user-2', displayName: 'Huy', avatarUrl: null, level: 4 },
    category: 'flooding',
    title: 'Lê Lợi is under water',
    body: '',
    photoUrl: null,
    shareUrl: 'https://api.quanh.test/p/pin-1',
    placeId: null,
    communityId: null,
    eventAt: null,
    createdAt: '2027-01-08T09:36:00Z',
    expiresAt: '2027-01-08T11:36:00Z',
    editedAt: null,
    confirmCount: 6,
    commentCount: 0,
    floodDepth: null,
    floodDepthAt: null,
    isProbablyCleared: false,
    status: 'active',
    isMine: false,
    hasConfirmed: false,
    hasVotedGone: false,
    ...fields,
  };
}
