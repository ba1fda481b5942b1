import type { LocalFile } from '../../src/services/LocalFile';

/** In the preview, the URI of a local file is an object URL. */
export function createLocalFile(blob: Blob, name: string): LocalFile {
  return {
    uri: URL.createObjectURL(blob),
    name,
    mimeType: blob.type || 'application/octet-stream',
  };
}

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
