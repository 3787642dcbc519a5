import { BYTES_PER_MEGABYTE } from '@phrasefinch/contract/limits';
import { z } from 'zod';

const DEFAULT_QUOTA_BYTES = 10_000 * BYTES_PER_MEGABYTE;

export const mediaConfigSchema = z.object({
  MEDIA_QUOTA_BYTES: z.coerce.number().int().positive().default(DEFAULT_QUOTA_BYTES),
  MEDIA_DIRECTORY: z.string().min(1).optional(),
  MEDIA_S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  MEDIA_S3_BUCKET: z.string().min(1).optional(),
  MEDIA_S3_ACCESS_KEY_ID: z.string().min(1).optional(),
  MEDIA_S3_SECRET_ACCESS_KEY: z.string().min(1).optional(),
  MEDIA_S3_REGION: z.string().min(1).default('us-east-1'),
  MEDIA_S3_FORCE_PATH_STYLE: z.stringbool().default(true),
});

export type MediaConfig = z.infer<typeof mediaConfigSchema>;
