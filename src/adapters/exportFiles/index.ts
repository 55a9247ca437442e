import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { ExportFiles } from './types';

export function createDeviceExportFiles(): ExportFiles {
  // The FileProvider of modules/share-sheet names this directory too.
  const exportsDirectory = new Directory(Paths.cache, 'exports');

  return {
    async writeFile(fileName, content) {
      // One directory per export keeps `fileName` as the recipient sees it, without replacing a file.
      const directoryUri = Paths.join(exportsDirectory, randomUUID());
      // Paths.join leaves characters such as "[" unescaped, and Android's URI parser rejects them.
      const file = new File(`${directoryUri}/${encodeURIComponent(fileName)}`);
      file.create({ intermediates: true });
      file.write(content);
      return file.uri;
    },
    async deleteAllFiles() {
      if (exportsDirectory.exists) exportsDirectory.delete();
    },
  };
}
