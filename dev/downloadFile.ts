import type { SharedFile } from './shareSheet.fake';

/** Stands in for a share target in the browser. */
export function downloadFile({ fileName, content, mimeType }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType }));
  link.download = fileName;
  link.click();
}
