import { shareSheet } from '../../../modules/share-sheet';
import type { ShareSheet } from './types';

export function createDeviceShareSheet(): ShareSheet {
  return { shareFile: (fileUri, mimeType) => shareSheet.shareFile(fileUri, mimeType) };
}
