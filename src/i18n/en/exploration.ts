export const exploration = {
  title: 'My World',
  xpSummary: '{{xp}} XP · {{remainingXp}} to level {{nextLevel}}',
  explored: 'explored',
  pins_one: 'pin',
  pins_other: 'pins',
  worlds_one: 'World',
  worlds_other: 'Worlds',
  achievementsTitle: 'Achievements',
  progress: '{{progress}} of {{target}}',
  earnedOn: 'Earned on {{date}}',
  privacy: 'Only you can see this map. Quanh keeps the day you reached each square, not the time.',
  guest: {
    title: 'Lift the fog from your city',
    message: 'Sign in, and the streets you explore appear on a map that only you can see.',
  },
  notices: {
    empty: {
      title: 'Your city is still in the fog',
      message: 'Walk with Quanh open and watch it clear.',
    },
    noLocation: {
      title: 'Turn on location to explore',
      message: 'The fog lifts wherever you walk.',
    },
    inaccurate: {
      title: 'Waiting for better GPS',
      message: 'Step into the open to keep exploring.',
    },
    offline: {
      title: "You're offline",
      message: 'Keep exploring. It all still counts.',
    },
  },
  erase: {
    action: 'Erase my exploration history',
    title: 'Cover the map again?',
    message:
      "Everywhere you have explored is erased for good. Your XP and achievements stay, and you earn exploring XP again once your map is larger than today's.",
    confirm: 'Erase history',
    done: 'Your exploration history is erased',
  },
  levelUp: { title: 'Level {{level}}!', message: 'The city is opening up to you.' },
  achievements: {
    first_pin: { title: 'First pin', description: 'Drop your first pin.' },
    first_confirmation: {
      title: 'Witness',
      description: "Tap “I see it too” on a neighbour's pin.",
    },
    first_memory: { title: 'Keepsake', description: 'Leave a memory at a place.' },
    memories_10: { title: 'Storyteller', description: 'Leave 10 memories around the city.' },
    first_checkpoint: { title: 'First key', description: 'Unlock a checkpoint in a World.' },
    checkpoints_20: { title: 'Puzzler', description: 'Unlock 20 checkpoints.' },
    first_world: { title: 'Finisher', description: 'Play a World to its end.' },
    worlds_3: { title: 'Voyager', description: 'Finish 3 Worlds.' },
    cells_10: { title: 'First steps', description: 'Clear 10 squares of fog.' },
    cells_100: { title: 'Wanderer', description: 'Clear 100 squares of fog.' },
    cells_1000: { title: 'Mapmaker', description: 'Clear 1,000 squares of fog.' },
    level_5: { title: 'True local', description: 'Reach level 5.' },
  },
};
