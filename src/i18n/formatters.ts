import type { TFunction } from 'i18next';
import type { FrameRate } from '../domain/timecode';

export interface Formatters {
  /** `10 Jan 2027` */
  formatDate(wallClockMs: number): string;
  /** `Today 14:19`, `9 Jan 07:40`, or `18 Dec 2026 07:40` in another year than that of `nowMs`. */
  formatDateTime(wallClockMs: number, nowMs?: number): string;
}

/** Returns `25` or `29.97 DF`, for a list of rates. */
export function formatShortFrameRate(frameRate: FrameRate): string {
  return frameRate.replace(/N?DF$/, ' $&');
}

/** Returns `25 fps` or `29.97 DF`. */
export function formatFrameRate(frameRate: FrameRate): string {
  return frameRate.endsWith('DF') ? formatShortFrameRate(frameRate) : `${frameRate} fps`;
}

export function createFormatters(t: TFunction): Formatters {
  const locale = t('common.dateLocale');

  function formatDate(wallClockMs: number): string {
    return new Date(wallClockMs).toLocaleDateString(locale, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
    });
  }

  function formatDay(date: Date, now: Date): string {
    if (date.toDateString() === now.toDateString()) return t('common.today');
    if (date.getFullYear() !== now.getFullYear()) return formatDate(date.getTime());
    return date.toLocaleDateString(locale, { day: 'numeric', month: 'short' });
  }

  function formatDateTime(wallClockMs: number, nowMs = Date.now()): string {
    const date = new Date(wallClockMs);
    const time = date.toLocaleTimeString(locale, { hour: '2-digit', minute: '2-digit' });
    return `${formatDay(date, new Date(nowMs))} ${time}`;
  }

  return { formatDate, formatDateTime };
}
