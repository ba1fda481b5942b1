import BlobUtil from 'react-native-blob-util';

const FILE_SCHEME = 'file://';

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

export function getStorageDirectory(): string {
  return `${BlobUtil.fs.dirs.DocumentDir}/attachments`;
}

export function getCacheDirectory(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/transfers`;
}

export async function getFileSize(path: string): Promise<number> {
  return (await BlobUtil.fs.stat(path)).size;
}

export async function deleteFile(path: string): Promise<void> {
  if (await BlobUtil.fs.exists(path)) {
    await BlobUtil.fs.unlink(path);
  }
}

export async function createDirectory(path: string): Promise<void> {
  try {
    await BlobUtil.fs.mkdir(path);
  } catch (error) {
    // `mkdir` rejects an existing directory, and checking first would race with other callers.
    if (!(await BlobUtil.fs.isDir(path))) {
      throw error;
    }
  }
}

/** Creates the destination's directory and replaces an existing file, which `mv` on iOS does not. */
export async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  await createDirectory(destinationPath.slice(0, destinationPath.lastIndexOf('/')));
  await deleteFile(destinationPath);
  await BlobUtil.fs.mv(sourcePath, destinationPath);
}
