import { z } from 'zod';

const MAX_RECEIPT_LENGTH = 100_000;

export const receiptSubmissionSchema = z.object({
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH).describe("The store's proof of purchase."),
});
export type ReceiptSubmission = z.infer<typeof receiptSubmissionSchema>;
