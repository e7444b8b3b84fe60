export const pins = {
  confirmThanks: 'Thanks for confirming · +{{xp}} XP',
};
