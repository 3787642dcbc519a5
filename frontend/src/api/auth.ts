import {
  type Session,
  sessionSchema,
  type SignInStart,
  type SignInVerification,
} from '@phrasefinch/contract/auth';

import type { ApiClient } from './apiClient';

export function startSignIn(client: ApiClient, body: SignInStart): Promise<void> {
  return client.requestWithoutResult({ method: 'POST', path: '/auth/start', body });
}

export function verifySignIn(client: ApiClient, body: SignInVerification): Promise<Session> {
  return client.requestJson({ method: 'POST', path: '/auth/verify', body }, sessionSchema);
}

export function revokeSession(client: ApiClient): Promise<void> {
  return client.requestWithoutResult({ method: 'POST', path: '/auth/signout' });
}
