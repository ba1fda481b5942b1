import { ACCOUNTS } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('browsing and editing templates', async ({ openPhone, capture }) => {
  const phone = await openPhone(ACCOUNTS.supervisor);
  await phone.navigate('Templates');
  await expect(phone.getByText('6-month service')).toBeVisible();
  await capture(phone, 'list');
  await phone.tap(/^6-month service/);
  await capture(phone, 'detail');
  await phone.tap('More actions');
  await capture(phone, 'menu');
  await phone.tap('Dismiss');

  await phone.tap('Edit as new version');
  await expect(phone.getField('Name')).toBeVisible();
  await capture(phone, 'editor');
  await phone.tap('Reorder');
  await capture(phone, 'reordering');
  await phone.tap('Publish');
  await capture(phone, 'publish');
});

test('the first template', async ({ openPhone, capture }) => {
  const phone = await openPhone(ACCOUNTS.supervisor);
  await phone.stubRequests('/templates');
  await phone.navigate('Templates');
  await expect(phone.getByText('No templates yet')).toBeVisible();
  await capture(phone, 'empty');

  await phone.setOnline(false);
  await phone.tap('Create a template');
  await phone.tap('Publish');
  await capture(phone, 'offline-errors');
  await phone.tap('Add item to General');
  await phone.fill('What to check', 'Oil pressure at idle');
  await phone.tap('Ask for a reading');
  await phone.fill('Minimum', '3,5');
  await phone.fill('Maximum', '1,8');
  await phone.tap('Done');
  await capture(phone, 'item-errors');
});

test('templates that fail to load', async ({ openPhone, capture }) => {
  const phone = await openPhone(ACCOUNTS.supervisor);
  await phone.failRequests('/templates');
  await phone.navigate('Templates');
  await expect(phone.getByText('Drafts didn’t load')).toBeVisible();
  await capture(phone, 'list-error');
  await phone.fill('Search templates', 'crane');
  await capture(phone, 'no-matches');
  await phone.navigate('TemplateDetail', { templateId: 'unknown' });
  await capture(phone, 'detail-error');
});
