export const onboarding = {
  progress: 'Step {{page}} of {{pageCount}}',
  welcome: {
    tagline: "What's happening around you, from the people who are there.",
    start: 'Get started',
  },
  examples: {
    food: { title: 'New bánh mì cart', detail: '40 m away' },
    flooding: { title: 'Lê Lợi is under water', detail: '6 see it too' },
    traffic: { title: 'Jam on Khánh Hội Bridge', detail: '12 see it too · 2 min ago' },
  },
  tour: {
    title: 'Kept fresh by neighbours',
    drop: {
      title: 'Drop a pin',
      message: 'A flood, a jam, a great bowl of phở. It takes a few taps.',
    },
    confirm: {
      title: 'Say “I see it too”',
      message: 'Confirmed pins stay longer. Old ones disappear by themselves.',
    },
    explore: {
      title: 'Walk a World',
      message: 'Follow a story through the city and earn rewards from local shops.',
    },
  },
  location: {
    title: 'How Quanh uses your location',
    use: {
      title: 'Only while Quanh is open',
      message:
        "To show what's nearby, and to check that you are there when you post, confirm or unlock.",
    },
    shared: {
      title: 'Your position stays private',
      message: 'Your pins are public. Radar counts you in a 200\u00a0m square only if you agree.',
    },
    stored: {
      title: 'What we keep',
      message:
        'Your Radar square and where you confirmed, for an hour. The squares you explore, for you alone, until you erase them.',
    },
    chooseCity: 'Choose a city instead',
  },
};
