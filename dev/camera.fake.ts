import type { CapturedPhoto, PhotoCamera } from '../src/adapters/camera/types';
import type { Clock } from '../src/adapters/clock/types';
import type { PermissionStatus } from '../src/adapters/device/types';
import { convertMsToFrames, formatTimecode, parseTimecode, type FrameRate } from '../src/domain/timecode';
import { waitForDelay } from './waitForDelay';

export type CameraSubject = 'slate' | 'blankPaper';
/** `unavailable`: the preview does not start. `hanging`: `takePhoto` never settles. */
export type CameraCondition = 'working' | 'unavailable' | 'failing' | 'hanging';

export interface FakeCamera extends PhotoCamera {
  setPermissionStatus(status: PermissionStatus): void;
  /** The user's answer to the next permission prompt. */
  setPromptAnswer(status: 'granted' | 'denied'): void;
  setCondition(condition: CameraCondition): void;
  getCondition(): CameraCondition;
  setSubject(subject: CameraSubject): void;
  /** Sets the slate to `timecodeText` now. It keeps running at `frameRate`. */
  setSlateTimecode(timecodeText: string, frameRate: FrameRate): void;
  /** The text in front of the lens now, or '' for blank paper. */
  getVisibleText(): string;
  /** `exposureDelayMs` passes between the call and the exposure, and EXIF records the exposure. */
  setExposureDelayMs(exposureDelayMs: number): void;
  takePhoto(): Promise<CapturedPhoto>;
  /** Throws when the photo has been deleted. */
  getPhotoText(photoUri: string): string;
  getStoredPhotoCount(): number;
}

export const SLATE_COLORS = { room: '#2b303b', body: '#000000', digits: '#ff5a4d', paper: '#e9e6dd' };

const ENCODING_MS = 150;

function createPhotoUri(visibleText: string, photoIndex: number): string {
  const subject =
    visibleText === ''
      ? `<rect width="480" height="854" fill="${SLATE_COLORS.paper}"/>`
      : `<rect width="480" height="854" fill="${SLATE_COLORS.room}"/>
         <rect x="70" y="387" width="340" height="80" rx="10" fill="${SLATE_COLORS.body}"/>
         <text x="240" y="442" text-anchor="middle" font-family="monospace" font-weight="bold" font-size="44"
           fill="${SLATE_COLORS.digits}">${visibleText}</text>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" id="photo-${photoIndex}" width="480" height="854" viewBox="0 0 480 854">${subject}</svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

/** Returns the time tags as iOS writes them: local time, with milliseconds in a separate tag. */
function createExif(clock: Clock): CapturedPhoto['exif'] {
  const wallClockMs = clock.getWallClockMs();
  const localTime = new Date(wallClockMs + clock.getUtcOffsetMinutes(wallClockMs) * 60_000).toISOString();
  return {
    DateTimeOriginal: localTime.slice(0, 19).replaceAll('-', ':').replace('T', ' '),
    SubsecTimeOriginal: localTime.slice(20, 23),
  };
}

/** A camera pointed at a running slate. The slate starts at 24 fps, whose frame numbers fit every rate. */
export function createFakeCamera(clock: Clock): FakeCamera {
  const textByPhotoUri = new Map<string, string>();
  let permissionStatus: PermissionStatus = 'granted';
  let promptAnswer: PermissionStatus = 'granted';
  let condition: CameraCondition = 'working';
  let subject: CameraSubject = 'slate';
  let exposureDelayMs = 0;
  let photoCount = 0;
  let slate = createSlate('10:00:00:00', '24');

  function createSlate(
    timecodeText: string,
    frameRate: FrameRate,
  ): { startFrames: number; startMs: number; frameRate: FrameRate } {
    return {
      startFrames: parseTimecode(timecodeText, frameRate),
      startMs: clock.getContinuousMs(),
      frameRate,
    };
  }

  function getVisibleText(): string {
    if (subject === 'blankPaper') return '';
    const elapsedFrames = convertMsToFrames(clock.getContinuousMs() - slate.startMs, slate.frameRate);
    return formatTimecode(slate.startFrames + elapsedFrames, slate.frameRate);
  }

  async function takePhoto(): Promise<CapturedPhoto> {
    if (condition === 'hanging') return new Promise(() => {});
    if (condition !== 'working') throw new Error(`takePhoto failed: condition is "${condition}"`);
    if (exposureDelayMs > 0) await waitForDelay(exposureDelayMs);
    const visibleText = getVisibleText();
    const exif = createExif(clock);
    await waitForDelay(ENCODING_MS);
    const uri = createPhotoUri(visibleText, photoCount++);
    textByPhotoUri.set(uri, visibleText);
    return { uri, exif };
  }

  return {
    getPermissionStatus: async () => permissionStatus,
    async requestPermission() {
      if (permissionStatus === 'undetermined') permissionStatus = promptAnswer;
      return permissionStatus;
    },
    async deletePhoto(photoUri) {
      textByPhotoUri.delete(photoUri);
    },
    async deleteAllPhotos() {
      textByPhotoUri.clear();
    },
    setPermissionStatus(status) {
      permissionStatus = status;
    },
    setPromptAnswer(status) {
      promptAnswer = status;
    },
    setCondition(nextCondition) {
      condition = nextCondition;
    },
    getCondition: () => condition,
    setSubject(nextSubject) {
      subject = nextSubject;
    },
    setSlateTimecode(timecodeText, frameRate) {
      slate = createSlate(timecodeText, frameRate);
    },
    getVisibleText,
    setExposureDelayMs(delayMs) {
      exposureDelayMs = delayMs;
    },
    takePhoto,
    getPhotoText(photoUri) {
      const text = textByPhotoUri.get(photoUri);
      if (text === undefined) throw new Error('photoUri does not name a stored photo');
      return text;
    },
    getStoredPhotoCount: () => textByPhotoUri.size,
  };
}
