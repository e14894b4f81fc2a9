import type { ColorName } from '@/theme';

export type Tone = 'neutral' | 'success' | 'warning' | 'danger' | 'info';

/** The tinted background of each tone, and the color that is legible on it. */
export const TONES: Record<Tone, { backgroundClass: string; color: ColorName }> = {
  neutral: { backgroundClass: 'bg-track', color: 'muted' },
  success: { backgroundClass: 'bg-success-tint', color: 'success' },
  warning: { backgroundClass: 'bg-warning-tint', color: 'warning' },
  danger: { backgroundClass: 'bg-danger-tint', color: 'danger' },
  info: { backgroundClass: 'bg-info-tint', color: 'info' },
};
