export function WalletScreen(): null {
  return null;
}
