import { type Account, accountSchema, type AccountUpdate } from '@phrasefinch/contract/account';

import type { ApiClient } from './apiClient';

export function fetchAccount(client: ApiClient): Promise<Account> {
  return client.requestJson({ method: 'GET', path: '/account' }, accountSchema);
}

export function updateAccount(client: ApiClient, body: AccountUpdate): Promise<Account> {
  return client.requestJson({ method: 'PATCH', path: '/account', body }, accountSchema);
}

export function deleteAccount(client: ApiClient): Promise<void> {
  return client.requestWithoutResult({ method: 'DELETE', path: '/account' });
}
