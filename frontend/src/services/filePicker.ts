import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

/** Subtitle and backup files need `any`: phones give .srt several types, or none. */
const MIME_TYPES = {
  any: ['*/*'],
  audio: ['audio/*', 'application/ogg'],
  video: ['video/*'],
  media: ['audio/*', 'application/ogg', 'video/*'],
};

export type FileKind = keyof typeof MIME_TYPES;

export interface PickedFile {
  /** Readable through FileStore until the app closes. */
  uri: string;
  name: string;
  /** Null when the file's provider does not tell. */
  sizeBytes: number | null;
  mimeType: string | null;
}

export interface FilePicker {
  /** Resolves to null when the learner cancels. */
  pickFile: (kind: FileKind) => Promise<PickedFile | null>;
}

export function createDeviceFilePicker(): FilePicker {
  return {
    async pickFile(kind) {
      const { assets } = await getDocumentAsync({
        type: MIME_TYPES[kind],
        // iOS hands over a temporary file, and cloning it costs nothing. Android would copy the
        // whole file on the main thread before its size is known, and its content URI is readable.
        copyToCacheDirectory: Platform.OS === 'ios',
      });
      const [asset] = assets ?? [];
      if (!asset) return null;
      const { uri, name, size, mimeType } = asset;
      return { uri, name, sizeBytes: size ?? null, mimeType: mimeType ?? null };
    },
  };
}
