import { unzipSync } from 'fflate';

import { createMarker, createSessionLog } from '../../../tests/support/exportFixtures';
import { bundleFiles, createFormatFiles, EXPORT_FORMATS } from '.';

const log = createSessionLog([createMarker({ note: '良い🎬' })], { projectName: '映画' });

it('shares a single file without a zip', () => {
  expect(bundleFiles(createFormatFiles(log, 'takeFile'), log.session)).toMatchObject({
    fileName: '映画 - Day 1.take.json',
    mimeType: 'application/json',
  });
});

it('zips several files with their names and UTF-8 content', () => {
  const files = EXPORT_FORMATS.flatMap((format) => createFormatFiles(log, format));

  const zip = bundleFiles(files, log.session);

  const entries = Object.entries(unzipSync(zip.content as Uint8Array));
  expect(zip.fileName).toBe('映画 - Day 1.zip');
  expect(entries.map(([fileName, bytes]) => [fileName, Buffer.from(bytes).toString()])).toEqual(
    files.map(({ fileName, content }) => [fileName, content]),
  );
});
