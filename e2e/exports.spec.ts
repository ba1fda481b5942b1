import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { getSiteDate } from '../src/domain/siteTime';
import { ACCOUNTS } from './support/accounts';
import { expect, test } from './support/fixtures';
import { HOSES_ITEM, PRESSURE_ITEM, publishTemplate } from './support/inspections';
import type { Phone } from './support/Phone';
import { createReport } from './support/reports';
import { findTurbine, SITE_TIMEZONE } from './support/tasks';

/** Taps `controlName` and returns the file that reaches the share sheet, a PDF as its words. */
async function shareFile(phone: Phone, controlName: string) {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap(controlName),
  ]);
  const name = download.suggestedFilename();
  const path = await download.path();
  const text = name.endsWith('.pdf')
    ? execFileSync('pdftotext', ['-raw', path, '-'], { encoding: 'utf8' }).replace(/\s+/g, ' ')
    : await readFile(path, 'utf8');
  return { name, text };
}

test('screen, PDF and CSV agree on a report that spans a daylight-saving change', async ({
  openPhone,
  server,
}) => {
  const report = await createReport(server, {
    started_at: '2025-10-25T23:30:00Z',
    ended_at: '2025-10-26T02:15:00Z',
  });
  const phone = await openPhone(ACCOUNTS.supervisor, { timezoneId: 'Pacific/Auckland' });

  await phone.tap('History');
  await phone.fill('Search history', report.reference_number);
  await expect(phone.getControl(/Recharged the pack|Blade C pack/)).toBeVisible();
  await phone.tap('Export history');
  const csv = await shareFile(phone, 'Share CSV');
  await phone.tap(/Recharged the pack|Blade C pack/);
  const pdf = await shareFile(phone, 'Share PDF');

  await expect(phone.getByText('26 Oct 2025 00:30')).toBeVisible();
  await expect(phone.getByText('26 Oct 2025 02:15')).toBeVisible();
  await expect(phone.getByText('2 h 45 min')).toBeVisible();
  expect(pdf.name).toBe(`${report.reference_number} T-04.pdf`);
  expect(pdf.text).toContain(
    'Start 26 Oct 2025, 00:30 BST End 26 Oct 2025, 02:15 GMT Duration 2 h 45 min',
  );
  expect(csv.text.trim().split('\r\n').slice(1)).toEqual([
    expect.stringContaining('2025-10-26 00:30,2025-10-26 02:15,BST to GMT,165'),
  ]);
});

test('a technician shares an inspection with its failed reading', async ({ openPhone, server }) => {
  const inspection = await server.getClient(ACCOUNTS.technician).call('createInspection', {
    inspectionCreate: {
      id: randomUUID(),
      turbine_id: (await findTurbine(server, 'T-04')).id,
      template_version_id: (await publishTemplate(server)).id,
      started_at: new Date().toISOString(),
      status: 'submitted',
      results: [
        {
          id: randomUUID(),
          item_key: PRESSURE_ITEM.key,
          result: 'fail',
          reading: 1.5,
          note: 'Pump is worn',
        },
        { id: randomUUID(), item_key: HOSES_ITEM.key, result: 'pass' },
      ],
    },
  });
  const phone = await openPhone(ACCOUNTS.technician);
  await phone.navigate('InspectionDetail', { inspectionId: inspection.id });

  const pdf = await shareFile(phone, 'Share PDF');

  expect(pdf.text).toContain(
    'Gearbox: Oil pressure at idle 1.5 bar Out of range: 1.8 to 3.5 bar Fail Pump is worn',
  );
});

test('a supervisor shares this week’s hours', async ({ openPhone, server }) => {
  const today = getSiteDate(Date.now(), SITE_TIMEZONE);
  await server.query('DELETE FROM day_log_entries');
  await server.getClient(ACCOUNTS.technician).call('createDayLogEntry', {
    dayLogEntryCreate: {
      id: randomUUID(),
      site_id: (await findTurbine(server, 'T-04')).site_id,
      date: today,
      time: '07:00',
      end_time: '08:30',
      category: 'travel',
      note: '',
    },
  });
  const phone = await openPhone(ACCOUNTS.supervisor);
  await phone.tap('More');
  await phone.tap(/^Export hours/);

  const csv = await shareFile(phone, 'Share CSV');

  await expect(phone.getByText('1 h 30 min').first()).toBeVisible();
  expect(csv.text).toContain(`Harrow Fell,Callum Murray,${today},Travel,1.50,90,`);
});
