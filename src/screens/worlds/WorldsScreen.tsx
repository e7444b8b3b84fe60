export function WorldsScreen(): null {
  return null;
}
