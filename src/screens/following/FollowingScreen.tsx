export function FollowingScreen(): null {
  return null;
}
