export const map = {
  improveMap: 'Improve this map',
  mapData: 'Map data',
  resizeSheet: 'Expand or collapse',
  locate: 'Go to my position',
  probablyCleared: 'Probably cleared',
  allCategories: 'All',
  dropPin: 'Drop a pin',
  search: 'Search places and pins',
  pinsInView: 'Pins in view',
  pinsAtSpot: 'Pins at this spot',
  pinsHere_one: '{{count}} pin here',
  pinsHere_other: '{{count}} pins here',
  emptyTitle: 'All quiet here',
  emptyMessage: 'Seen something your neighbours should know?',
  live: 'Live',
  loadingPins: 'Looking around…',
  pinsFrom: 'Pins saved {{age}}',
  noSavedPins: 'No saved pins for this area',
  draftsWaiting_one: '{{count}} waiting to post',
  draftsWaiting_other: '{{count}} waiting to post',
  pinsFailed: "The latest pins didn't load",
  tapToRetry: 'Tap to try again',
  basemapFailed: 'The street map is offline',
  basemapFailedMessage: 'Pins are still live',
  tools: {
    pulse: 'Pulse',
    heatmap: 'Heatmap',
    radar: 'Radar',
    timeMachine: 'Time Machine',
    surprise: 'Surprise Me',
  },
};

export const pulse = {
  subtitle: 'The latest within {{radius}}',
  justNow: 'Just now',
  lastHour: 'In the last hour',
  earlier: 'Earlier',
  confirmation_one: 'Someone sees it too',
  confirmation_other: '{{count}} people see it too',
};

export const heatmap = {
  quiet: '24 h · Quiet',
  busy: 'Busy',
  empty: 'No activity here in the last 24 h',
  failed: "The heatmap didn't load",
};

export const timeMachine = {
  hint: 'Slide to see what happened, or what is planned',
  viewingPast: 'Viewing the past',
  viewingFuture: "Viewing what's planned",
  inFuture: 'In {{offset}}',
  pastCount_one: '{{count}} pin was active',
  pastCount_other: '{{count}} pins were active',
  futureCount_one: '{{count}} planned that day',
  futureCount_other: '{{count}} planned that day',
  now: 'Now',
  backToNow: 'Back to now',
  hourBack: '−1 h',
  hourForward: '+1 h',
};
