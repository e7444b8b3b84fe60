import { readBearerToken } from '../../http/access.js';
import { defineRoute } from '../../http/route.js';
import { revokeSession } from '../sessions/sessions.service.js';
import { signInWithApple } from './apple.service.js';
import { limitAuthRequests } from './auth-request-limit.js';
import {
  appleSignInSchema,
  codeRequestSchema,
  emailSignInSchema,
  sessionSchema,
} from './auth.schemas.js';
import { signInWithEmail } from './auth.service.js';
import { sendEmailCode } from './email-codes.service.js';

export const authRoutes = [
  defineRoute(
    {
      operationId: 'requestSignInCode',
      summary: 'Mail a sign-in link and code, whether or not the account exists',
      method: 'post',
      path: '/auth/email',
      access: 'public',
      body: codeRequestSchema,
      responses: { 204: null },
    },
    async ({ context, body, request }) => {
      await limitAuthRequests(context, request);
      await sendEmailCode(context, { ...body, purpose: 'sign_in' });
      return { status: 204 };
    },
  ),
  defineRoute(
    {
      operationId: 'verifySignInCode',
      summary: 'Exchange a mailed code for a session',
      method: 'post',
      path: '/auth/verify',
      access: 'public',
      body: emailSignInSchema,
      responses: { 200: sessionSchema },
    },
    async ({ context, body, request }) => {
      await limitAuthRequests(context, request);
      return { status: 200, body: await signInWithEmail(context, body) };
    },
  ),
  defineRoute(
    {
      operationId: 'signInWithApple',
      summary: 'Exchange an Apple credential for a session',
      method: 'post',
      path: '/auth/apple',
      access: 'public',
      body: appleSignInSchema,
      responses: { 200: sessionSchema },
    },
    async ({ context, body, request }) => {
      await limitAuthRequests(context, request);
      return { status: 200, body: await signInWithApple(context, body) };
    },
  ),
  defineRoute(
    {
      operationId: 'signOut',
      summary: 'Revoke the token of this request',
      method: 'post',
      path: '/auth/sign-out',
      access: 'account',
      responses: { 204: null },
    },
    async ({ context, request }) => {
      await revokeSession(context, readBearerToken(request) ?? '');
      return { status: 204 };
    },
  ),
];
