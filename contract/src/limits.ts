import { z } from 'zod';

export const tierSchema = z.enum(['free', 'paid']);
export type Tier = z.infer<typeof tierSchema>;

interface TierLimits {
  directionCount: number;
  materialCount: number;
  dailyAiRequestCount: number;
}

export const TIER_LIMITS: Record<Tier, TierLimits> = {
  free: { directionCount: 1, materialCount: 10, dailyAiRequestCount: 20 },
  paid: { directionCount: Infinity, materialCount: Infinity, dailyAiRequestCount: 300 },
};

/** Decimal, as iOS and Android display file sizes. */
export const BYTES_PER_MEGABYTE = 1_000_000;
export const MAX_MEDIA_BYTES = 500 * BYTES_PER_MEGABYTE;
