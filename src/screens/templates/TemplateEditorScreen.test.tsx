import { screen } from '@testing-library/react-native';
import type { ChecklistTemplate, TemplateCreate } from '../../api/generated';
import { templateScreens } from '../../navigation/groups/templates';
import { RootStack } from '../../navigation/RootStack';
import { createTestTemplate, createTestUser } from '../../testing/factories';
import { FakeApiServer, type FakeRequest } from '../../testing/FakeApiServer';
import { renderWithServices } from '../../testing/renderWithServices';
import { enterText, pressControl } from '../../testing/userActions';

const publishedVersion = createTestTemplate();
const navigator = (
  <RootStack.Navigator screenOptions={{ headerShown: false }}>
    {templateScreens}
  </RootStack.Navigator>
);

/** The server lists one version per page, so every test also follows the cursor. */
async function renderTemplates(versions: ChecklistTemplate[] = [publishedVersion]) {
  const server = new FakeApiServer();
  server.respond('GET /templates', ({ params }: FakeRequest) => {
    const index = Number(params.cursor ?? 0);
    return {
      items: versions.slice(index, index + 1),
      next_cursor: versions[index + 1] ? String(index + 1) : null,
    };
  });
  for (const route of ['POST /templates', 'PUT /templates/*']) {
    server.respond(route, ({ body }: FakeRequest) =>
      createTestTemplate({ version: 2, ...(body as TemplateCreate) }),
    );
  }
  return renderWithServices(navigator, { server, user: createTestUser({ role: 'supervisor' }) });
}

async function openEditor(versions?: ChecklistTemplate[]) {
  const app = await renderTemplates(versions);
  await pressControl(/Six-month service/);
  await pressControl('Edit as new version');
  return app;
}

/** Adds each created version to `versions`, and then drops the connection. */
function loseCreateResponses(server: FakeApiServer, versions: ChecklistTemplate[]) {
  server.respond('POST /templates', ({ body }: FakeRequest) => {
    versions.push(
      createTestTemplate({
        version: 2,
        updated_at: '2026-03-10T09:00:00Z',
        ...(body as TemplateCreate),
      }),
    );
    throw new TypeError('connection reset');
  });
}

it('denies a technician access', async () => {
  await renderWithServices(navigator);

  expect(screen.getByText('No access')).toBeOnTheScreen();
});

it('publishes edited and reordered items as a new version with the same keys', async () => {
  const { server } = await openEditor();

  await pressControl('Brake pad wear');
  await enterText('What to check', 'Brake pad thickness');
  await pressControl('Ask for a reading', 'switch');
  await enterText('Minimum', '2,5');
  await enterText('Unit', 'mm');
  await pressControl('Done');
  await pressControl('Reorder');
  await pressControl('Move Brake pad thickness up');
  await pressControl('Publish');
  await pressControl('Publish now');

  expect(await screen.findByText('Version 2 published')).toBeOnTheScreen();
  expect(server.listRequests('POST /templates')[0]?.body).toMatchObject({
    template_id: publishedVersion.template_id,
    published: true,
    sections: [
      {
        items: [
          { key: 'brake_pads', text: 'Brake pad thickness', reading: { unit: 'mm', minimum: 2.5 } },
          { key: 'oil_level' },
        ],
      },
    ],
  });
});

it('omits empty sections when publishing', async () => {
  const { server } = await openEditor();
  await pressControl('Add section');
  await enterText('Section title', 'Tower');
  await pressControl('Done');
  await screen.findByText('2 items in 2 sections');

  await pressControl('Publish');
  await pressControl('Publish now');

  await screen.findByText('Version 2 published');
  expect(server.listRequests('POST /templates')).toMatchObject([
    { body: { sections: [{ title: 'Nacelle' }] } },
  ]);
});

it('rejects a maximum below the minimum', async () => {
  await openEditor();

  await pressControl('Brake pad wear');
  await pressControl('Ask for a reading', 'switch');
  await enterText('Minimum', '5');
  await enterText('Maximum', '2');
  await pressControl('Done');

  expect(await screen.findByText('Can’t be below the minimum')).toBeOnTheScreen();
});

it('does not publish a template without a name or items', async () => {
  await renderTemplates();

  await pressControl('New template');
  await pressControl('Publish');

  expect(screen.getByText('Give the template a name')).toBeOnTheScreen();
  expect(screen.getByText('Add at least one item before publishing.')).toBeOnTheScreen();
  expect(screen.queryByText('Publish now')).toBeNull();
});

it('keeps an item whose sheet and editor were dismissed without saving', async () => {
  await openEditor();
  await pressControl('Add item to Nacelle');
  await enterText('What to check', 'Hoist chain');
  await pressControl('Dismiss');
  await pressControl('Close');

  await pressControl('Edit as new version');

  expect(await screen.findByText('Hoist chain')).toBeOnTheScreen();
});

it('updates the draft that a save with a lost response created', async () => {
  const versions = [publishedVersion];
  const { server } = await openEditor(versions);
  loseCreateResponses(server, versions);
  await enterText('Name', 'Annual service');
  await pressControl('Save draft');
  await screen.findByText(/Could not reach the server/);

  await pressControl('Save draft');

  expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
  expect(server.listRequests(`PUT /templates/${versions[1]?.id}`)).toMatchObject([
    { body: { name: 'Annual service' } },
  ]);
});

it('publishes one version when a publication with a lost response is repeated', async () => {
  const versions = [publishedVersion];
  const { server } = await openEditor(versions);
  loseCreateResponses(server, versions);
  await enterText('Name', 'Annual service');
  await pressControl('Publish');
  await pressControl('Publish now');
  await screen.findByText(/Could not reach the server/);

  await pressControl('Publish');
  await pressControl('Publish now');

  expect(await screen.findByText('Version 2 published')).toBeOnTheScreen();
  expect(versions).toHaveLength(2);
});

it('shows an earlier version read-only', async () => {
  await renderTemplates([
    publishedVersion,
    createTestTemplate({ id: 'version-2', version: 2, name: 'Annual service', sections: [] }),
  ]);
  await pressControl(/Annual service/);

  await pressControl(/^Versions/);
  await pressControl(/^Version 1/, 'radio');

  expect(screen.getByText('Gearbox oil level')).toBeOnTheScreen();
  expect(screen.queryByText('Edit as new version')).toBeNull();
});

it('duplicates a version as a separate draft template', async () => {
  const { server } = await renderTemplates();
  await pressControl(/Six-month service/);

  await pressControl('More actions');
  await pressControl('Duplicate');

  expect(await screen.findByText('Copied as a draft')).toBeOnTheScreen();
  const [request] = server.listRequests('POST /templates');
  expect(request?.body).toMatchObject({
    name: 'Copy of Six-month service',
    published: false,
    sections: publishedVersion.sections,
  });
  expect(request?.body).not.toHaveProperty('template_id');
});

it('archives a template after confirmation', async () => {
  const { server } = await renderTemplates();
  await pressControl(/Six-month service/);

  await pressControl('More actions');
  await pressControl('Archive');
  await pressControl('Archive template');

  expect(await screen.findByText('Template archived')).toBeOnTheScreen();
  expect(server.listRequests('PUT /templates/*/archived')).toMatchObject([
    { body: { archived: true } },
  ]);
});
