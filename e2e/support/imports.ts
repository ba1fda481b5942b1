import type { Phone } from './Phone';

/** Taps `controlName` and picks a CSV file with `content` in the file browser. */
export async function chooseSpreadsheet(
  phone: Phone,
  content: string | Buffer,
  { name = 'register.csv', controlName = 'Choose file' } = {},
): Promise<void> {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.tap(controlName),
  ]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
