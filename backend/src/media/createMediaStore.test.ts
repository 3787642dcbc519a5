import { describe, expect, it } from 'vitest';

import { mediaConfigSchema } from './config';
import { createMediaStore } from './createMediaStore';

const ENDPOINT = 'http://127.0.0.1:9000';

describe('createMediaStore', () => {
  it('has no default location', () => {
    expect(() => createMediaStore(mediaConfigSchema.parse({}))).toThrow(
      'Set exactly one of MEDIA_DIRECTORY and MEDIA_S3_ENDPOINT',
    );
  });

  it('rejects a directory together with an endpoint', () => {
    const config = mediaConfigSchema.parse({ MEDIA_DIRECTORY: 'a', MEDIA_S3_ENDPOINT: ENDPOINT });
    expect(() => createMediaStore(config)).toThrow('Set exactly one');
  });

  it('requires explicit S3 credentials', () => {
    const config = mediaConfigSchema.parse({ MEDIA_S3_ENDPOINT: ENDPOINT, MEDIA_S3_BUCKET: 'a' });
    expect(() => createMediaStore(config)).toThrow(
      'MEDIA_S3_ACCESS_KEY_ID is required when MEDIA_S3_ENDPOINT is set',
    );
  });
});
