export const DRAFT_PHOTO = { uri: 'file:///documents/flood.jpg', width: 1600, height: 1200 };

export function createDraft(fields = {}) {
  return {
    id: 'draft-1',
    category: 'flooding',
    title: 'Street is flooded',
    body: '',
    point: { lat: 10.7745, lng: 106.7 },
    eventAt: null,
    communityId: null,
    floodDepth: null,
    photo: null,
    photoId: null,
    savedAt: Date.now(),
    isEdited: false,
    refusal: null,
    ...fields,
  };
}
