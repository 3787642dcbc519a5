import { z } from 'zod';

import type { Preference } from '@/database/preferences';

export const PLAYBACK_RATES = [0.5, 0.75, 1, 1.25, 1.5];

const playerPreferencesSchema = z.object({
  rate: z.number(),
  pausesAfterLine: z.boolean(),
  showsTranslations: z.boolean(),
  isSavingHintDismissed: z.boolean(),
});

export type PlayerPreferences = z.infer<typeof playerPreferencesSchema>;

export const PLAYER_PREFERENCES: Preference<PlayerPreferences> = {
  key: 'player',
  schema: playerPreferencesSchema,
  defaultValue: {
    rate: 1,
    pausesAfterLine: false,
    showsTranslations: true,
    isSavingHintDismissed: false,
  },
};
