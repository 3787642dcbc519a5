import type { ShareSheet } from '@/services/shareSheet';

/** Downloads the file instead. */
export function createBrowserShareSheet(): ShareSheet {
  return {
    async shareTextFile(uri, fileName) {
      Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
    },
  };
}
