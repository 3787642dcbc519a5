import type { IconName } from '@/components/Icon';
import type { MaterialType } from '@/database/schema/materials';
import type { Tone } from '@/theme/colors';

interface MaterialAppearance {
  icon: IconName;
  outlineIcon: IconName;
  tone: Tone;
}

export const MATERIAL_APPEARANCES: Record<MaterialType, MaterialAppearance> = {
  text: { icon: 'document-text', outlineIcon: 'document-text-outline', tone: 'primary' },
  subtitle: { icon: 'chatbox-ellipses', outlineIcon: 'chatbox-ellipses-outline', tone: 'warning' },
  audio: { icon: 'headset', outlineIcon: 'headset-outline', tone: 'violet' },
  video: { icon: 'videocam', outlineIcon: 'videocam-outline', tone: 'primary' },
  image: { icon: 'camera', outlineIcon: 'camera-outline', tone: 'success' },
};
