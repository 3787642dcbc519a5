import type { FilePicker, PickedFile } from '@/services/filePicker';

interface FakeFilePicker extends FilePicker {
  /** Makes a later pick return `file`. With nothing queued, a pick is cancelled. */
  queueFile: (file: PickedFile) => void;
}

export function createFakeFilePicker(): FakeFilePicker {
  const queuedFiles: PickedFile[] = [];
  return {
    pickFile: async () => queuedFiles.shift() ?? null,
    queueFile: (file) => {
      queuedFiles.push(file);
    },
  };
}
