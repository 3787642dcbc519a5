import { z } from 'zod';

export const authConfigSchema = z.object({
  HOURLY_CODES_PER_IP: z.coerce.number().int().positive().max(1_000_000).default(30),
});
