/** Operates the attachment field and the camera on a phone. */
import type { Phone } from './Phone';

export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Taps a control that opens a picker, and picks `files`. */
export async function pickFiles(
  phone: Phone,
  controlName: string,
  files: TestFile[],
): Promise<void> {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap(controlName),
  ]);
  await chooser.setFiles(files);
}

export async function takePhoto(phone: Phone): Promise<void> {
  await phone.tap('Add photo');
  await phone.tap('Take photo');
  await phone.tap('Done');
}
