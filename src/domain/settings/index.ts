import type { FrameRate } from '../timecode';
import type { ExportFormat } from '../export/formats';

export const REACTION_TIMES_SECONDS = [0, 1, 2, 5] as const;

export type ReactionTimeSeconds = (typeof REACTION_TIMES_SECONDS)[number];
export type ThemeMode = 'dark' | 'light' | 'system';
export type LanguageSetting = 'system' | 'en' | 'ja';

export interface Settings {
  defaultFrameRate: FrameRate;
  /** How far new point markers and range starts move back. */
  reactionTimeSeconds: ReactionTimeSeconds;
  isHapticsEnabled: boolean;
  themeMode: ThemeMode;
  language: LanguageSetting;
  exportFormats: ExportFormat[];
}

export const DEFAULT_SETTINGS: Settings = {
  defaultFrameRate: '25',
  reactionTimeSeconds: 0,
  isHapticsEnabled: true,
  themeMode: 'dark',
  language: 'system',
  exportFormats: ['takeFile'],
};
