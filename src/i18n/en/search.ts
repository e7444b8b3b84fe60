export const search = {
  clear: 'Clear the search',
  nearYou: 'Places near you',
  aroundTown: 'Places around town',
  places: 'Places',
  pins: 'Live pins',
  startTitle: 'Find a place or a pin',
  startMessage: 'Try a market, a café or a park. No accents needed.',
  emptyTitle: 'Nothing found for “{{query}}”',
  emptyMessage: 'Try fewer words, or put it on the map yourself.',
  addPlace: 'Add a place',
  addPlaceHint: "Know one that's missing?",
};
