import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/colors';

export const APPEARANCES = {
  practice: { icon: 'barbell', tone: 'primary' },
  exam: { icon: 'school', tone: 'violet' },
  mistakes: { icon: 'close-circle', tone: 'danger' },
  history: { icon: 'time', tone: 'success' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;
