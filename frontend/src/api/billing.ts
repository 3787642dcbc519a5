import { type Account, accountSchema } from '@phrasefinch/contract/account';
import type { ReceiptSubmission } from '@phrasefinch/contract/billing';

import type { ApiClient } from './apiClient';

export function submitReceipt(client: ApiClient, body: ReceiptSubmission): Promise<Account> {
  return client.requestJson({ method: 'POST', path: '/billing/receipt', body }, accountSchema);
}
