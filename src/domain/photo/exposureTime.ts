/** One call to the camera. The exposure happens at an unreported moment within it. */
export interface CaptureCall {
  /** Unix time just before the call. */
  startWallClockMs: number;
  /** Local time minus UTC. EXIF times are local. */
  utcOffsetMinutes: number;
  durationMs: number;
}

const EXIF_DATE_TIME_PATTERN = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)$/;

/** Returns the local exposure time as if it were UTC, or NaN when `exif` has none with sub-seconds. */
function parseExifLocalMs(exif: Record<string, unknown>): number {
  const dateTime = EXIF_DATE_TIME_PATTERN.exec(String(exif.DateTimeOriginal));
  // iOS and Android spell the tag differently. Its digits are a decimal fraction: "05" is 50 ms.
  const subsecondDigits = String(exif.SubsecTimeOriginal ?? exif.SubSecTimeOriginal).trim();
  if (dateTime === null || !/^\d+$/.test(subsecondDigits)) return NaN;
  const [, year, month, day, time] = dateTime;
  return Date.parse(`${year}-${month}-${day}T${time}Z`) + Number(`0.${subsecondDigits}`) * 1000;
}

/** Returns the time from the start of `call` to the exposure, or 0 when `exif` gives none within the call. */
export function getExposureDelayMs(call: CaptureCall, exif: Record<string, unknown>): number {
  const delayMs = parseExifLocalMs(exif) - call.utcOffsetMinutes * 60_000 - call.startWallClockMs;
  return delayMs >= 0 && delayMs <= call.durationMs ? delayMs : 0;
}
