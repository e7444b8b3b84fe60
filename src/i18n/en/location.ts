export const location = {
  allow: 'Use my location',
  titles: {
    undetermined: 'Quanh needs your location',
    denied: 'Location is off for Quanh',
    approximate: 'Turn on Precise Location',
    disabled: 'Location is switched off',
  },
  purposes: {
    posting: 'Pins come from people who are there, so we check that you are close.',
    confirming: 'Only someone near a pin can confirm it, so we check that you are close.',
    radar: 'Radar shows the streets right around you, so it needs to know where you are.',
    unlocking: 'A checkpoint opens when you stand at it, so we check that you have arrived.',
    nearby: "With your location, the map shows what's happening right around you.",
  },
  steps: {
    comeBack: 'Come back to carry on',
    ios: {
      denied: ['Open settings and tap Location', 'Choose “While Using the App”'],
      approximate: ['Open settings and tap Location', 'Turn on Precise Location'],
      disabled: ['In Settings, open Privacy & Security', 'Turn on Location Services'],
    },
    android: {
      denied: [
        'Open settings, then Permissions and Location',
        'Choose “Allow only while using the app”',
      ],
      approximate: [
        'Open settings, then Permissions and Location',
        'Turn on “Use precise location”',
      ],
      disabled: ['Swipe down from the top of the screen', 'Turn on Location'],
    },
  },
};
