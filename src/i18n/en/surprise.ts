export const surprise = {
  nearYou: 'Worth a visit within {{radius}}',
  withoutLocation: 'Near the city centre · no location',
  reasons: {
    active_one: 'New to you, with 1 update this week.',
    active_other: 'New to you, with {{count}} updates this week.',
    unexplored: "A quiet spot that you haven't explored yet.",
    random: "You've been this way before. Worth another look?",
    repeat: "That's every place nearby. How about this one again?",
  },
  walk: 'about {{distance}} · {{duration}}',
  go: 'Go',
  another: 'Another',
  empty: 'Nothing nearby yet — drop the first pin.',
};
