import BlobUtil from 'react-native-blob-util';
import type { UploadRequest } from '../FileTransfer';
import { convertUriToPath, getFileSize } from './fileSystem';

/**
 * Writes a multipart/form-data body to `bodyPath` and resolves to its size in bytes. On iOS both
 * FormData and the library's own multipart support hold the whole body in memory, which a 200 MB
 * video does not survive; a body that is already a file is streamed.
 */
export async function writeMultipartBody(
  bodyPath: string,
  boundary: string,
  { fields, file }: Pick<UploadRequest, 'fields' | 'file'>,
): Promise<number> {
  const partPrefix = `--${boundary}\r\nContent-Disposition: form-data; name=`;
  const fieldParts = Object.entries(fields).map(
    ([name, value]) => `${partPrefix}"${name}"\r\n\r\n${value}\r\n`,
  );
  const fileName = file.name.replace(/["\\\r\n]/g, '_');
  const fileHeader = `${partPrefix}"file"; filename="${fileName}"\r\nContent-Type: ${file.mimeType}`;

  await BlobUtil.fs.writeFile(bodyPath, `${fieldParts.join('')}${fileHeader}\r\n\r\n`, 'utf8');
  await appendFileContent(bodyPath, convertUriToPath(file.uri));
  await BlobUtil.fs.appendFile(bodyPath, `\r\n--${boundary}--\r\n`, 'utf8');
  return getFileSize(bodyPath);
}

/** On iOS `appendFile` ignores write errors, so a full disk would truncate the file silently. */
async function appendFileContent(bodyPath: string, sourcePath: string): Promise<void> {
  const expectedSize = (await getFileSize(bodyPath)) + (await getFileSize(sourcePath));
  await BlobUtil.fs.appendFile(bodyPath, sourcePath, 'uri');
  const actualSize = await getFileSize(bodyPath);
  if (actualSize !== expectedSize) {
    throw new Error(`multipart body ${bodyPath} has ${actualSize} bytes, expected ${expectedSize}`);
  }
}
