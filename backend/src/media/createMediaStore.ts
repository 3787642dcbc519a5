import type { MediaConfig } from './config';
import { createDirectoryStore } from './directoryStore';
import type { MediaStore } from './mediaStore';
import { createS3Store } from './s3Store';

function getRequiredS3Setting(
  config: MediaConfig,
  name: 'MEDIA_S3_BUCKET' | 'MEDIA_S3_ACCESS_KEY_ID' | 'MEDIA_S3_SECRET_ACCESS_KEY',
): string {
  const value = config[name];
  if (!value) throw new Error(`${name} is required when MEDIA_S3_ENDPOINT is set`);
  return value;
}

/** Creates the store that `config` selects. There is no default location. */
export function createMediaStore(config: MediaConfig): MediaStore {
  const { MEDIA_DIRECTORY: directory, MEDIA_S3_ENDPOINT: endpoint } = config;
  if (directory && !endpoint) return createDirectoryStore(directory);
  if (endpoint && !directory) {
    return createS3Store({
      endpoint,
      region: config.MEDIA_S3_REGION,
      bucket: getRequiredS3Setting(config, 'MEDIA_S3_BUCKET'),
      forcePathStyle: config.MEDIA_S3_FORCE_PATH_STYLE,
      credentials: {
        accessKeyId: getRequiredS3Setting(config, 'MEDIA_S3_ACCESS_KEY_ID'),
        secretAccessKey: getRequiredS3Setting(config, 'MEDIA_S3_SECRET_ACCESS_KEY'),
      },
    });
  }
  throw new Error('Set exactly one of MEDIA_DIRECTORY and MEDIA_S3_ENDPOINT');
}
