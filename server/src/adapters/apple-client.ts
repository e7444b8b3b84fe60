import { createRemoteJWKSet, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import type { Settings } from '../settings.js';

export const APPLE_ISSUER = 'https://appleid.apple.com';

export interface AppleClient {
  /** Returns the claims of `identityToken` after checking signature, issuer, audience and expiry. */
  verifyIdentityToken(identityToken: string, now: Date): Promise<JWTPayload>;
}

export function createAppleClient(
  settings: Settings,
  keySet: JWTVerifyGetKey = createRemoteJWKSet(new URL('/auth/keys', APPLE_ISSUER)),
): AppleClient {
  return {
    async verifyIdentityToken(identityToken, now) {
      const { payload } = await jwtVerify(identityToken, keySet, {
        issuer: APPLE_ISSUER,
        audience: settings.APP_ID,
        currentDate: now,
      });
      return payload;
    },
  };
}
