import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { useTheme } from '../../hooks/useTheme';
import { getForegroundColor, type ForegroundTone } from './foregroundColor';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ForegroundTone;
  /** Overrides `tone`, for an icon on a fill. */
  color?: string;
}

/** Hidden from screen readers: the enclosing control or the adjacent text carries the meaning. */
export function Icon({ name, size = 20, tone = 'secondary', color }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? getForegroundColor(colors, tone)} />;
}
