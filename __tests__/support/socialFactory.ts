export function buildNotification(fields = {}) {
  return {
    id: 'notification-1',
    kind: 'area',
    title: 'Flooding · Home',
    body: 'Lê Lợi is under water',
    pinId: 'pin-1',
    pinCategory: 'flooding',
    pinExpiresAt: '2099-01-01T00:00:00.000Z',
    readAt: null,
    createdAt: '2027-01-10T10:00:00.000Z',
    ...fields,
  };
}

export function buildFollow(fields = {}) {
  return {
    id: 'follow-1',
    label: 'Home',
    lat: 10.7745,
    lng: 106.7,
    radiusM: 1000,
    categories: [],
    notify: true,
    placeId: null,
    pinCount: 0,
    hazardCount: 0,
    ...fields,
  };
}

export function buildCommunity(fields = {}) {
  return {
    id: 'community-1',
    name: 'Sunday cyclists',
    kind: 'interest',
    description: '',
    memberCount: 1,
    pinCount: 0,
    status: 'visible',
    isMember: false,
    isMine: false,
    ...fields,
  };
}

export function buildPage(items = []) {
  return { items, nextCursor: null };
}
