import { shareAsync } from 'expo-sharing';

export interface ShareSheet {
  /** Offers a UTF-8 text file to other apps. It resolves when the sheet closes, whatever was chosen. */
  shareTextFile: (uri: string, fileName: string) => Promise<void>;
}

export function createDeviceShareSheet(): ShareSheet {
  return {
    shareTextFile: (uri, fileName) =>
      shareAsync(uri, { mimeType: 'text/plain', UTI: 'public.plain-text', dialogTitle: fileName }),
  };
}
