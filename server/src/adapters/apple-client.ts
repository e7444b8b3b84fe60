import { addMinutes } from 'date-fns';
import {
  createRemoteJWKSet,
  customFetch,
  decodeJwt,
  errors,
  importPKCS8,
  jwtVerify,
  SignJWT,
  type JWTPayload,
  type JWTVerifyGetKey,
} from 'jose';
import { z } from 'zod';
import { ApiError } from '../http/api-error.js';
import type { Settings } from '../settings.js';
import { createUnavailableError } from './unavailable-error.js';

export const APPLE_ISSUER = 'https://appleid.apple.com';

// A sign-in makes up to two calls, which together must end before the app's 10 s timeout.
const APPLE_TIMEOUT_MS = 4000;
const CLIENT_SECRET_LIFETIME_MINUTES = 5;

export interface AppleGrant {
  subject: string | undefined;
  refreshToken: string;
}

export interface AppleClient {
  /** Returns the claims of `identityToken` after checking signature, issuer, audience and expiry. */
  verifyIdentityToken(identityToken: string, now: Date): Promise<JWTPayload>;
  /** Spends the single-use `authorizationCode`. Returns null without `APPLE_PRIVATE_KEY`. */
  exchangeCode(authorizationCode: string, now: Date): Promise<AppleGrant | null>;
  revokeToken(refreshToken: string, now: Date): Promise<void>;
}

const tokenResponseSchema = z.union([
  z.object({ id_token: z.string(), refresh_token: z.string() }),
  z.object({ error: z.literal('invalid_grant') }),
]);

async function signClientSecret(settings: Settings, now: Date): Promise<string> {
  const { APP_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = settings;
  if (!APPLE_PRIVATE_KEY) throw new Error('APPLE_PRIVATE_KEY is not set');
  return new SignJWT({ iss: APPLE_TEAM_ID, sub: APP_ID, aud: APPLE_ISSUER })
    .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
    .setIssuedAt(now)
    .setExpirationTime(addMinutes(now, CLIENT_SECRET_LIFETIME_MINUTES))
    .sign(await importPKCS8(APPLE_PRIVATE_KEY, 'ES256'));
}

export function createAppleClient(
  settings: Settings,
  sendRequest: (url: string, init: RequestInit) => Promise<Response> = fetch,
  timeoutMs = APPLE_TIMEOUT_MS,
): AppleClient {
  const keySet = createRemoteJWKSet(new URL('/auth/keys', APPLE_ISSUER), {
    timeoutDuration: timeoutMs,
    [customFetch]: sendRequest,
  });

  // Separates an outage of the key set from a token that matches none of its keys.
  const getKey: JWTVerifyGetKey = (header, token) =>
    keySet(header, token).catch((error: unknown) => {
      const isTokenFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokenFault ? error : createUnavailableError('apple', error);
    });

  const postForm = async (path: string, fields: object, now: Date): Promise<Response> =>
    sendRequest(`${APPLE_ISSUER}${path}`, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: settings.APP_ID,
        client_secret: await signClientSecret(settings, now),
        ...fields,
      }),
      signal: AbortSignal.timeout(timeoutMs),
    });

  return {
    async verifyIdentityToken(identityToken, now) {
      const { payload } = await jwtVerify(identityToken, getKey, {
        algorithms: ['RS256'],
        issuer: APPLE_ISSUER,
        audience: settings.APP_ID,
        requiredClaims: ['exp'],
        currentDate: now,
      }).catch((error: unknown) => {
        if (!(error instanceof errors.JOSEError)) throw error;
        throw new ApiError('apple_token_invalid', `identityToken is refused: ${error.code}`);
      });
      return payload;
    },

    async exchangeCode(code, now) {
      if (!settings.APPLE_PRIVATE_KEY) return null;
      const result = await postForm('/auth/token', { grant_type: 'authorization_code', code }, now)
        .then(async (response) => tokenResponseSchema.parse(await response.json()))
        .catch((error: unknown) => {
          throw createUnavailableError('apple', error);
        });
      if ('error' in result) {
        throw new ApiError('apple_token_invalid', 'authorizationCode is expired or already used');
      }
      return { subject: decodeJwt(result.id_token).sub, refreshToken: result.refresh_token };
    },

    async revokeToken(token, now) {
      const fields = { token, token_type_hint: 'refresh_token' };
      const { ok, status } = await postForm('/auth/revoke', fields, now);
      if (!ok) throw new Error(`POST /auth/revoke returned status=${status}`);
    },
  };
}
