export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  continue: 'Continue',
  delete: 'Delete',
  done: 'Done',
  edit: 'Edit',
  more: 'More',
  report: 'Report',
  retry: 'Try again',
  save: 'Save',
  share: 'Share',
  showMore: 'Show more',
  signIn: 'Sign in',
  loading: 'Loading',
  openSettings: 'Open settings',
  formerExplorer: 'Former explorer',
  level: 'Level\u00a0{{level}}',
  discardTitle: 'Discard what you wrote?',
  discardMessage: 'It has not been saved.',
  discard: 'Discard',
  keepEditing: 'Keep editing',
  errorTitle: "That didn't load",
  offlineTitle: "You're offline",
  required: 'Please fill this in',
  tooShort: 'At least {{count}} characters',
  tooLong: 'At most {{count}} characters',
};

export const tabs = {
  Map: 'Map',
  Worlds: 'Worlds',
  Wallet: 'Wallet',
  Following: 'Following',
  Me: 'Me',
};

// No-break spaces keep a number on one line with its unit.
export const units = {
  minutes_one: '{{count}}\u00a0min',
  minutes_other: '{{count}}\u00a0min',
  hours_one: '{{count}}\u00a0h',
  hours_other: '{{count}}\u00a0h',
  days_one: '{{count}}\u00a0day',
  days_other: '{{count}}\u00a0days',
  ago: '{{age}}\u00a0ago',
  now: 'now',
  justNow: 'just now',
  today: 'Today',
};

export const categories = {
  traffic: 'Traffic',
  flooding: 'Flooding',
  alert: 'Alert',
  food: 'Food',
  deal: 'Deal',
  event: 'Event',
  meetup: 'Meetup',
  market: 'Market',
  property: 'Property',
  question: 'Question',
};
