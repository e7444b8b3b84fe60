export const surprise = {
  nearYou: 'Worth a visit within {{radius}}',
  withoutLocation: 'From the city centre, without your exact location',
  reasons: {
    active_one: "1 update this week, and you haven't explored it yet.",
    active_other: "{{count}} updates this week, and you haven't explored it yet.",
    unexplored: "A quiet spot that you haven't explored yet.",
    random: "You've been this way before. Worth another look?",
    repeat: "That's every place nearby. How about this one again?",
  },
  walk: 'about {{distance}} · {{duration}}',
  go: 'Go',
  another: 'Another',
  empty: 'Nothing nearby yet — drop the first pin.',
};
