import { exists, readDir, readFile, stat, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../../FileStore';
import { allocateCachedFile, CACHE_DIRECTORY } from './fileCache';

async function removeFilesOlderThan(epochMs: number): Promise<void> {
  const directories = (await exists(CACHE_DIRECTORY)) ? await readDir(CACHE_DIRECTORY) : [];
  const expiredDirectories = directories.filter(({ mtime }) => (mtime?.getTime() ?? 0) < epochMs);
  await Promise.all(expiredDirectories.map(({ path }) => unlink(path)));
}

export const fileStore: FileStore = {
  async writeText(name, text) {
    const file = await allocateCachedFile(name);
    await writeFile(file.path, text, 'utf8');
    return file;
  },
  readText: file => readFile(file.path, 'utf8'),
  getByteCount: async file => (await stat(file.path)).size,
  removeFilesOlderThan,
  removeAllFiles: () => removeFilesOlderThan(Infinity),
};
