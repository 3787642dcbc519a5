import type { Services } from '@/services/services';

import { createBrowserAudio } from './audio';
import { createBrowserDateWheel } from './dateWheel';
import { createBrowserFileStore } from './fileStore';
import { createBrowserNetwork } from './network';
import { createBrowserReminders } from './reminders';
import { createBrowserSecureStore } from './secureStore';
import { createBrowserShareSheet } from './shareSheet';

/** Stand-ins for the services that Expo does not implement in a browser. */
export function createBrowserStandIns(): Partial<Services> {
  return {
    fetch: (url, init) => fetch(url, init),
    audio: createBrowserAudio(),
    dateWheel: createBrowserDateWheel(),
    fileStore: createBrowserFileStore(),
    network: createBrowserNetwork(),
    reminders: createBrowserReminders(),
    secureStore: createBrowserSecureStore(),
    shareSheet: createBrowserShareSheet(),
  };
}
