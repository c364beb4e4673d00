import type { Tone } from '../../theme/tokens';
import type { IconName } from './Icon';

export const TONE_ICONS: Record<Tone, IconName> = {
  brand: 'information-outline',
  positive: 'check-circle',
  negative: 'alert-circle-outline',
  caution: 'alert-outline',
  neutral: 'information-outline',
};
