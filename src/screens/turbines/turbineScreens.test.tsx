import { screen } from '@testing-library/react-native';

import { turbineScreens } from '../../navigation/groups/turbines';
import {
  TEST_SITE_ID,
  TEST_TURBINE_ID,
  TEST_USER_ID,
  createTestInspection,
  createTestReport,
  createTestTask,
  createTestTemplate,
  createTestTurbine,
  createTestUser,
} from '../../testing/factories';
import { renderRoute } from '../../testing/renderRoute';
import type { TestAppOptions } from '../../testing/startTestApp';
import { enterText, pressControl } from '../../testing/userActions';

describe('TurbinesScreen', () => {
  const turbine = [
    createTestTurbine({ id: '10', tag: 'T-10', status: 'stopped' }),
    createTestTurbine({ id: '2', tag: 'T-2', serial: '41202' }),
  ];
  const renderRegister = () =>
    renderRoute(turbineScreens, { name: 'Turbines' }, { records: { turbine } });
  const tagPattern = /^T-\d+$/;

  it('sorts tags by their numbers', async () => {
    await renderRegister();

    expect(screen.getAllByText(tagPattern)[0]).toHaveTextContent('T-2');
  });

  it('searches by serial', async () => {
    await renderRegister();

    await enterText('Search turbines', '41202');

    expect(screen.getByText(tagPattern)).toHaveTextContent('T-2');
  });

  it('filters by status', async () => {
    await renderRegister();

    await pressControl('Stopped 1');

    expect(screen.getByText(tagPattern)).toHaveTextContent('T-10');
  });
});

describe('TurbineDetailScreen offline', () => {
  const renderDetail = (options?: TestAppOptions) =>
    renderRoute(
      turbineScreens,
      { name: 'TurbineDetail', params: { turbineId: TEST_TURBINE_ID } },
      { isOnline: false, ...options },
    );

  it('shows the site, model and serial', async () => {
    await renderDetail();

    expect(screen.getByText('Harrow Fell')).toBeOnTheScreen();
    expect(screen.getByText('Senvion MM92 · Serial SN-93420')).toBeOnTheScreen();
  });

  it('lists the tasks, reports and inspections in its timeline', async () => {
    const records = {
      task: [createTestTask({ status: 'completed' })],
      report: [createTestReport()],
      inspection: [createTestInspection()],
    };

    await renderDetail({ records });

    expect(screen.getAllByText(/TSK-1042|RPT-871|INS-233/)).toHaveLength(3);
  });

  it('changes the status', async () => {
    await renderDetail();

    await pressControl('Status: Operating');
    await pressControl('Stopped', 'radio');

    expect(screen.getByRole('button', { name: 'Status: Stopped' })).toBeOnTheScreen();
  });

  it('counts the codes of cached submitted reports', async () => {
    const report = [createTestReport(), createTestReport(), createTestReport({ status: 'draft' })];

    await renderDetail({ records: { report } });

    expect(screen.getByLabelText('E-104, Yaw motor overheated: 2 reports')).toBeOnTheScreen();
  });

  const item = {
    key: 'oil',
    text: 'Oil pressure',
    required: true,
    reading: { unit: 'bar', minimum: 1.8 },
  };
  const template = createTestTemplate({ sections: [{ title: 'Gearbox', items: [item] }] });
  const referenceData = { templates: [template] };

  it('marks a cached reading that is outside its limits', async () => {
    const result = {
      id: 'result',
      inspection_id: 'inspection',
      item_key: item.key,
      reading: 1.5,
      answered_by: TEST_USER_ID,
      attachments: [],
    };
    const inspection = [createTestInspection({ id: 'inspection', results: [result] })];

    await renderDetail({ referenceData, records: { inspection } });

    expect(
      screen.getByLabelText('Oil pressure: 1.5 bar on 10 Mar 2026, outside limits'),
    ).toBeOnTheScreen();
  });

  it('shows the latest reading of an inspection that has left the cache', async () => {
    const reading = {
      template_id: template.template_id,
      item_key: item.key,
      value: 2.4,
      unit: 'bar',
      recorded_at: '2025-07-14T08:00:00Z',
    };
    const turbine = [createTestTurbine({ latest_readings: [reading] })];

    await renderDetail({ referenceData, records: { turbine } });

    expect(screen.getByLabelText('Oil pressure: 2.4 bar on 14 Jul 2025')).toBeOnTheScreen();
  });
});

describe('TurbineEditorScreen', () => {
  const renderEditor = (user = createTestUser({ role: 'supervisor' })) =>
    renderRoute(turbineScreens, { name: 'TurbineEditor' }, { user });

  it('adds a turbine to the supervisor’s only site', async () => {
    const { server } = await renderEditor();
    server.respond('POST /turbines', createTestTurbine());

    await enterText('Tag', ' T-19 ');
    await pressControl('Save turbine');

    await screen.findByText('T-19 added');
    expect(server.listRequests('POST /turbines')).toMatchObject([
      { body: { tag: 'T-19', site_id: TEST_SITE_ID } },
    ]);
  });

  it('shows a duplicate tag at its field', async () => {
    const { server } = await renderEditor();
    server.refuse('POST /turbines', { status: 422, errors: [{ field: 'tag', code: 'duplicate' }] });

    await enterText('Tag', 'T-07');
    await pressControl('Save turbine');

    expect(await screen.findByRole('alert')).toHaveTextContent(/already/);
  });

  it('asks before typed text is abandoned', async () => {
    await renderEditor();
    await enterText('Tag', 'T-19');

    await pressControl('Close');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('denies access to a technician', async () => {
    await renderEditor(createTestUser());

    expect(screen.getByText('No access')).toBeOnTheScreen();
  });
});
