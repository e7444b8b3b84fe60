import { networkInterfaces } from 'node:os';

/** The address at which a phone on the same network reaches this computer. */
export function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return address?.address ?? 'localhost';
}
