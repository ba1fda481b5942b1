/** Arranges checklists through the API, and answers their items on a phone. */
import { randomUUID } from 'node:crypto';

import type { Locator } from '@playwright/test';

import type { ChecklistSection, ChecklistTemplate } from '../../src/api/generated';
import { ACCOUNTS } from './accounts';
import type { Phone } from './Phone';
import type { TestServer } from './TestServer';

export const PRESSURE_ITEM = {
  key: 'pressure',
  text: 'Oil pressure at idle',
  required: true,
  reading: { unit: 'bar', minimum: 1.8, maximum: 3.5 },
};
export const HOSES_ITEM = {
  key: 'hoses',
  text: 'Hoses and fittings free of leaks',
  required: true,
};

export function publishTemplate(
  server: TestServer,
  sections: ChecklistSection[] = [{ title: 'Gearbox', items: [PRESSURE_ITEM, HOSES_ITEM] }],
): Promise<ChecklistTemplate> {
  return server.getClient(ACCOUNTS.supervisor).call('createTemplate', {
    templateCreate: { id: randomUUID(), name: 'Gearbox check', sections, published: true },
  });
}

export function getItemCard(phone: Phone, itemText: string): Locator {
  return phone.page.getByRole('group', { name: itemText, exact: true });
}

export function answerItem(
  phone: Phone,
  itemText: string,
  result: 'Pass' | 'Fail' | 'N/A',
): Promise<void> {
  return getItemCard(phone, itemText).getByRole('radio', { name: result }).click();
}
