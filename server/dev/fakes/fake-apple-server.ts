import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { addMinutes, getUnixTime } from 'date-fns';
import { jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { APPLE_ISSUER } from '../../src/adapters/apple-client.js';
import type { Clock } from '../../src/adapters/clock.js';

const SIGNING_KEY_ID = 'fake-apple-key';
const TOKEN_LIFETIME_MINUTES = 10;

const signingKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
const developerKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

/** The settings of the developer account that `FakeAppleServer` accepts. */
export const FAKE_APPLE_ENVIRONMENT = {
  APPLE_TEAM_ID: 'TEAM123456',
  APPLE_KEY_ID: 'KEY1234567',
  APPLE_PRIVATE_KEY: developerKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
};

const DEFAULT_CLAIMS = {
  iss: APPLE_ISSUER,
  sub: '001234.fake.0001',
  email: 'lan@privaterelay.quanh.test',
  email_verified: 'true',
};

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  fullName: string;
}

/** Answers the three calls of `createAppleClient` as Apple documents them, with local keys. */
export class FakeAppleServer {
  availability: 'available' | 'failing' | 'unresponsive' = 'available';
  readonly activeRefreshTokens = new Set<string>();
  private readonly identityTokenByCode = new Map<string, string>();

  constructor(
    private readonly appId: string,
    private readonly clock: Clock,
  ) {}

  /** What the phone receives from Apple's sign-in sheet. `claims` replaces the default claims. */
  async issueCredential(claims: JWTPayload): Promise<AppleCredential> {
    const exp = getUnixTime(addMinutes(this.clock.now(), TOKEN_LIFETIME_MINUTES));
    const identityToken = await new SignJWT({ ...DEFAULT_CLAIMS, aud: this.appId, exp, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
      .sign(signingKeys.privateKey);
    const authorizationCode = randomUUID();
    this.identityTokenByCode.set(authorizationCode, identityToken);
    return { identityToken, authorizationCode, fullName: 'Ngọc Lan' };
  }

  readonly fetch = async (url: string, init: RequestInit): Promise<Response> => {
    if (this.availability === 'failing') return new Response(null, { status: 503 });
    if (this.availability === 'unresponsive') {
      return new Promise((_resolve, reject) => {
        init.signal?.addEventListener('abort', () => reject(new Error('Request aborted')));
      });
    }
    const { pathname } = new URL(url);
    if (pathname === '/auth/keys') {
      const key = signingKeys.publicKey.export({ format: 'jwk' });
      return Response.json({ keys: [{ ...key, kid: SIGNING_KEY_ID, alg: 'RS256', use: 'sig' }] });
    }
    const form = new URLSearchParams(await new Request(url, init).text());
    if (!(await this.isClientValid(form))) {
      return Response.json({ error: 'invalid_client' }, { status: 400 });
    }
    if (pathname === '/auth/token') return this.exchangeCode(form.get('code') ?? '');
    if (pathname !== '/auth/revoke') return new Response(null, { status: 404 });
    this.activeRefreshTokens.delete(form.get('token') ?? '');
    return new Response();
  };

  private isClientValid(form: URLSearchParams): Promise<boolean> {
    return jwtVerify(form.get('client_secret') ?? '', developerKeys.publicKey, {
      issuer: FAKE_APPLE_ENVIRONMENT.APPLE_TEAM_ID,
      audience: APPLE_ISSUER,
      subject: this.appId,
      currentDate: this.clock.now(),
    }).then(
      () => form.get('client_id') === this.appId,
      () => false,
    );
  }

  private exchangeCode(code: string): Response {
    const identityToken = this.identityTokenByCode.get(code);
    if (!identityToken) return Response.json({ error: 'invalid_grant' }, { status: 400 });
    this.identityTokenByCode.delete(code);
    const refreshToken = randomUUID();
    this.activeRefreshTokens.add(refreshToken);
    return Response.json({ id_token: identityToken, refresh_token: refreshToken });
  }
}
