import { useRef, useState } from 'react';

import { useDirection } from '@/features/directions/activeDirection';
import { reportError } from '@/services/crashReporting';
import type { FileKind, PickedFile } from '@/services/filePicker';
import { useServices } from '@/services/services';

import { describeImportError, describeRefusal } from './describeImportError';
import {
  inspectPickedMedia,
  type MediaKind,
  type PickedMedia,
  type PickedSubtitles,
  type PickResult,
  readPickedSubtitles,
} from './pickFiles';

export interface FilePick {
  /** Opens the picker. A cancelled or refused pick changes nothing. */
  startPick: () => void;
  isBusy: boolean;
  errorMessage: string | null;
}

function useFilePick<Value>(
  kind: FileKind,
  readFile: (file: PickedFile) => Promise<PickResult<Value>>,
  onPicked: (value: Value) => void,
): FilePick {
  const { filePicker, fileStore } = useServices();
  const isPickingRef = useRef(false);
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function pickAndRead() {
    const file = await filePicker.pickFile(kind);
    if (!file) return;
    setErrorMessage(null);
    setIsBusy(true);
    const result = await readFile(file);
    if ('value' in result) return onPicked(result.value);
    setErrorMessage(describeRefusal(result.refusal));
    await fileStore.deleteCachedCopy(file.uri);
  }

  function startPick() {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    pickAndRead()
      .catch((error: unknown) => {
        reportError(error);
        setErrorMessage(describeImportError(error));
      })
      .finally(() => {
        isPickingRef.current = false;
        setIsBusy(false);
      });
  }

  return { startPick, isBusy, errorMessage };
}

export function useSubtitlePick(onPicked: (subtitles: PickedSubtitles) => void): FilePick {
  const { fileStore } = useServices();
  const { targetLang } = useDirection();
  return useFilePick('any', (file) => readPickedSubtitles(fileStore, file, targetLang), onPicked);
}

export function useMediaPick(kind: MediaKind, onPicked: (media: PickedMedia) => void): FilePick {
  const { fileStore } = useServices();
  return useFilePick(kind, (file) => inspectPickedMedia(fileStore, file, kind), onPicked);
}
