import { accountSchema } from '@phrasefinch/contract/account';
import { receiptSubmissionSchema } from '@phrasefinch/contract/billing';

import { redeemReceipt } from './receiptService';
import type { ReceiptVerifier } from './receiptVerifier';
import type { CoreDependencies } from '../coreDependencies';
import { HttpError } from '../http/errors';
import type { HttpServer } from '../http/server';

export interface BillingDependencies extends CoreDependencies {
  /** Without one, no receipt is accepted and no tier changes. */
  receiptVerifier?: ReceiptVerifier;
}

export function registerBillingRoutes(server: HttpServer, dependencies: BillingDependencies): void {
  server.post(
    '/billing/receipt',
    {
      schema: {
        summary: 'Verify a receipt and set the tier',
        body: receiptSubmissionSchema,
        response: { 200: accountSchema },
      },
    },
    ({ account, body }) => {
      const { receiptVerifier } = dependencies;
      if (!receiptVerifier) throw new HttpError('notConfigured', 'No receipt verifier is set');
      return redeemReceipt(dependencies, receiptVerifier, {
        accountId: account.id,
        receipt: body.receipt,
      });
    },
  );
}
