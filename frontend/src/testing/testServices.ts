import { createUnavailableBilling } from '@/services/billing';
import type { DatabaseFiles } from '@/services/databaseFiles';
import type { Services } from '@/services/services';

import { createFakeAudio } from './fakeAudio';
import { createFakeDateWheel } from './fakeDateWheel';
import { createFakeFilePicker } from './fakeFilePicker';
import { createFakeFileStore } from './fakeFileStore';
import { createFakePhotos } from './fakePhotos';
import { createFakeReminders } from './fakeReminders';
import { createFakeSecureStore } from './fakeSecureStore';
import { createFakeShareSheet } from './fakeShareSheet';
import { createFakeSpeech } from './fakeSpeech';
import { createTestAccountScope } from './testScope';

const emptyDatabaseFiles: DatabaseFiles = {
  openDatabase: async () => (await createTestAccountScope()).database,
  deleteDatabase: async () => undefined,
};

/** A phone with fake hardware and no network. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: 'http://backend.invalid',
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    getNow: Date.now,
    audio: createFakeAudio(),
    billing: createUnavailableBilling(),
    databaseFiles: emptyDatabaseFiles,
    dateWheel: createFakeDateWheel(),
    filePicker: createFakeFilePicker(),
    fileStore: createFakeFileStore(),
    network: { subscribe: () => () => undefined },
    photos: createFakePhotos(),
    reminders: createFakeReminders(),
    secureStore: createFakeSecureStore(),
    shareSheet: createFakeShareSheet(),
    speech: createFakeSpeech(),
    ...overrides,
  };
}
