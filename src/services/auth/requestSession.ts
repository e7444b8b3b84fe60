import { signInWithApple, verifySignInCode, type Session, type SignUp } from '../api/generated';
import type { Client } from '../api/generated/client';
import type { AppleCredential } from './AppleSignInService';

export interface EmailCredential {
  email: string;
  code: string;
}

export type SignInCredential = EmailCredential | (AppleCredential & { nonce: string });

export interface SessionRequest {
  credential: SignInCredential;
  /** Creates the account. Without it, an unknown user gets `account_not_found`. */
  signUp?: SignUp;
}

export async function requestSession(
  client: Client,
  { credential, signUp }: SessionRequest,
): Promise<Session> {
  if ('code' in credential)
    return (await verifySignInCode({ client, body: { ...credential, signUp } })).data;
  const { identityToken, authorizationCode, nonce } = credential;
  const body = { identityToken, authorizationCode, nonce, signUp };
  return (await signInWithApple({ client, body })).data;
}
