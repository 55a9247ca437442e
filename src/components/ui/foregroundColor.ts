import type { Colors, Tone } from '../../theme';

export type ForegroundTone = 'primary' | 'secondary' | Tone;

export function getForegroundColor(colors: Colors, tone: ForegroundTone): string {
  if (tone === 'primary') return colors.text;
  if (tone === 'secondary') return colors.secondaryText;
  return colors[tone].text;
}
