export const myData = {
  title: 'What Quanh stores',
  heading: 'This is all of it',
  summary: "Straight from our server. Tap a row to see what's in it, or take a full copy with you.",
  guestTitle: "You're browsing as a guest",
  guestMessage: 'If you have an account, sign in to see what is stored with it.',
  export: 'Export as JSON',
  none: 'None',
  latest: 'Most recent: {{date}}',
  remaining_one: '{{count}} more in the export',
  remaining_other: '{{count}} more in the export',
  groups: {
    location: 'Location',
    posts: 'What you posted',
    journeys: 'Worlds and rewards',
    account: 'Your account',
    safety: 'Safety and errors',
  },
  phone: {
    title: 'Only on this phone',
    footer: 'These stay on your phone, so they are not in the export.',
    privateZones: { title: 'Private zones', detail: 'They never leave this phone' },
    drafts: { title: 'Drafts', detail: 'Pins and their photos, until they are posted' },
    preferences: { title: 'Appearance and city', detail: 'How you set the app up' },
    offlineCopies: { title: 'Offline copies', detail: 'The pins and Wallet you last saw' },
  },
  sections: {
    presence: {
      title: 'Radar square',
      detail:
        'The 200 m square you were last in, and your mood if you gave one. Never your exact spot. Deleted after an hour.',
    },
    exploredCells: {
      title: 'Explored squares',
      detail:
        'The squares you uncovered in My World, with the day but not the time. No other explorer sees them.',
    },
    follows: {
      title: 'Followed areas',
      detail: 'The centre, radius and name of each area. No other explorer sees them.',
    },
    confirmations: {
      title: '“I see it too”',
      detail: 'The pins you confirmed. Where you stood is erased after an hour.',
    },
    pins: {
      title: 'Pins',
      detail: 'What you wrote and where you pinned it. Deleted 30 days after a pin expires.',
    },
    goneVotes: { title: "“It's gone”", detail: 'The pins you said were gone.' },
    comments: { title: 'Comments', detail: 'What you wrote under pins.' },
    memories: { title: 'Memories', detail: 'What you shared on place pages.' },
    photos: {
      title: 'Photos',
      detail: 'Kept without the location and camera details that were inside them.',
    },
    places: { title: 'Places you added', detail: 'Their names and positions are public.' },
    communities: {
      title: 'Communities you started',
      detail: 'Their names and descriptions are public.',
    },
    worlds: { title: 'Worlds you made', detail: 'Drafts and published Worlds.' },
    checkpoints: {
      title: 'Checkpoints you wrote',
      detail: 'The stories and puzzles of your Worlds.',
    },
    rewards: { title: 'Rewards you offer', detail: 'The shop, the offer and how many are left.' },
    progress: { title: 'Worlds you started', detail: 'When you started and finished each one.' },
    unlocks: {
      title: 'Unlocked checkpoints',
      detail: 'Which ones, and when. Your position is checked, then forgotten.',
    },
    walletItems: { title: 'Wallet', detail: 'Your badges, rewards and their codes.' },
    achievements: { title: 'Achievements', detail: 'Which ones you earned, and when.' },
    xpEvents: { title: 'XP history', detail: 'What earned you XP, so that nothing counts twice.' },
    profile: {
      title: 'Profile',
      detail: 'Your name, photo, e-mail address, language, XP and Invisible mode choice.',
    },
    sessions: { title: 'Sign-ins', detail: 'One for each phone where you are signed in.' },
    appleIdentities: {
      title: 'Sign in with Apple',
      detail: 'The link between your Apple Account and Quanh.',
    },
    memberships: { title: 'Communities you joined', detail: 'Which ones, and when you joined.' },
    notifications: {
      title: 'Inbox',
      detail: 'What we told you about, and whether you read it. Kept for 30 days.',
    },
    notificationSettings: {
      title: 'Notification choices',
      detail: 'Whether you want to hear about areas and comments.',
    },
    pushTokens: {
      title: 'Phones with notifications',
      detail: 'A random name for each phone, and whether it is an iPhone or an Android.',
    },
    blocks: { title: 'People you blocked', detail: 'They are not told.' },
    reports: { title: 'Reports you sent', detail: 'What you reported, and why.' },
    moderationActions: {
      title: 'Moderation decisions',
      detail: 'What you decided as a moderator.',
    },
    diagnostics: {
      title: 'Error reports',
      detail: 'Where the app went wrong, with no position and nothing you wrote. Kept for 30 days.',
    },
  },
};
