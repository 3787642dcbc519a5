import type { ShareSheet } from '@/services/shareSheet';

export function createFakeShareSheet(): ShareSheet {
  return { shareTextFile: async () => undefined };
}
