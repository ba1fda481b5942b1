import BlobUtil from 'react-native-blob-util';
import type { FileStorage } from '../FileStorage';
import {
  convertPathToUri,
  convertUriToPath,
  createDirectory,
  deleteFile,
  getCacheDirectory,
  getFileSize,
  getStorageDirectory,
  moveFile,
} from './fileSystem';

const getStoredPath = (key: string) => `${getStorageDirectory()}/${key}`;

async function findUri(path: string): Promise<string | null> {
  return (await BlobUtil.fs.exists(path)) ? convertPathToUri(path) : null;
}

export const deviceFileStorage: FileStorage = {
  storeFile: (sourceUri, key) => moveFile(convertUriToPath(sourceUri), getStoredPath(key)),
  getStoredUri: key => findUri(getStoredPath(key)),
  async listStoredKeys() {
    await createDirectory(getStorageDirectory());
    return BlobUtil.fs.ls(getStorageDirectory());
  },
  deleteStoredFile: key => deleteFile(getStoredPath(key)),
  getSizeBytes: uri => getFileSize(convertUriToPath(uri)),
  moveToCache: (key, cachePath) =>
    moveFile(getStoredPath(key), `${getCacheDirectory()}/${cachePath}`),
  getCachedUri: cachePath => findUri(`${getCacheDirectory()}/${cachePath}`),
  clearCache: () => deleteFile(getCacheDirectory()),
};
