import { z } from 'zod';

/** The name of the multipart part that carries the file in POST /media. */
export const MEDIA_FIELD_NAME = 'file';

export const remoteKeySchema = z.uuid();

export const mediaUploadResponseSchema = z.object({ remoteKey: remoteKeySchema });

export const mediaParamsSchema = z.object({
  key: z.string().describe('The remoteKey of an upload. Any other value gives 404.'),
});
