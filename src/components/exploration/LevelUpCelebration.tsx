export function LevelUpCelebration(): null {
  return null;
}
