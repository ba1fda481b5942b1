import { act, fireEventAsync, screen, within } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import type { ChecklistTemplate } from '../../api/generated';
import * as appTextModule from '../../components/ui/AppText';
import { DOUBLE_TAP_INTERVAL_MS } from '../../hooks/useHasJustChanged';
import { inspectionScreens } from '../../navigation/groups/inspections';
import { createNumberedTemplate } from '../../testing/checklistFixtures';
import {
  createTestInspection,
  createTestTask,
  createTestTurbine,
  TEST_SUPERVISOR_ID,
  TEST_TEMPLATE_ID,
} from '../../testing/factories';
import { renderRoute } from '../../testing/renderRoute';
import type { TestAppOptions } from '../../testing/startTestApp';
import { pressControl } from '../../testing/userActions';
import type { InspectionRoutes } from './routes';

// Every visible part of the screen contains text, so this records which parts render.
const renderText = jest.spyOn(appTextModule, 'AppText');

const READING = { reading: { unit: 'bar', minimum: 1.2, maximum: 3.5 } };

function renderRun(
  template: ChecklistTemplate,
  records: TestAppOptions['records'] = {},
  params?: InspectionRoutes['InspectionRun'],
) {
  const task = createTestTask({ status: 'in_progress', template_version_id: template.id });
  return renderRoute(
    inspectionScreens,
    { name: 'InspectionRun', params: params ?? { taskId: task.id } },
    {
      referenceData: { templates: [template] },
      records: { task: [task], ...records },
      isOnline: false,
    },
  );
}

function getItem(itemNumber: number) {
  return within(screen.getByLabelText(`Check ${itemNumber}`));
}

function answerItem(itemNumber: number, name: string) {
  return fireEventAsync.press(getItem(itemNumber).getByRole('radio', { name }));
}

function fillItemField(itemNumber: number, label: string, text: string) {
  return fireEventAsync.changeText(getItem(itemNumber).getByLabelText(label), text);
}

it.each([150, 1500])(
  're-renders only the answered row and the progress with %d items',
  async itemCount => {
    await renderRun(createNumberedTemplate(itemCount));
    renderText.mockClear();

    await answerItem(3, 'Pass');

    const renderedTexts = renderText.mock.calls.map(([props]) => props.children);
    const progressTexts = [`1 of ${itemCount}`, 'Nacelle', `1 of ${itemCount}`];
    expect(renderedTexts).toEqual([...progressTexts, 'Check 3', 'Pass', 'Fail', 'N/A']);
  },
);

it('never shows a note or reading in a row recycled for another item', async () => {
  const scrollList = (y: number) =>
    fireEventAsync.scroll(screen.UNSAFE_getByType(ScrollView), {
      nativeEvent: {
        contentOffset: { x: 0, y },
        contentSize: { width: 400, height: 15_100 },
        layoutMeasurement: { width: 400, height: 900 },
      },
    });
  await renderRun(createNumberedTemplate(150, READING));
  await fillItemField(1, 'Reading', '9');
  await fillItemField(1, 'What did you find?', 'Relief valve stuck');

  await scrollList(8000);
  expect(screen.getByText('Check 82')).toBeOnTheScreen();
  expect(screen.queryAllByDisplayValue(/.+/)).toEqual([]);

  await scrollList(0);
  expect(getItem(1).getByDisplayValue('Relief valve stuck')).toBeOnTheScreen();
});

describe('a reading', () => {
  it('typed as "1,5" is saved as 1.5', async () => {
    const { store } = await renderRun(createNumberedTemplate(1, READING));

    await fillItemField(1, 'Reading', '1,5');

    expect(store.getState().outbox).toMatchObject([{ payload: { results: [{ reading: 1.5 }] } }]);
  });

  it('preselects Fail only while it is out of range', async () => {
    await renderRun(createNumberedTemplate(1, READING));

    await fillItemField(1, 'Reading', '1');
    expect(screen.getByRole('radio', { name: 'Fail' })).toBeChecked();

    await fillItemField(1, 'Reading', '1.5');
    expect(screen.getByRole('radio', { name: 'Fail' })).not.toBeChecked();
  });

  it('that is not a number prevents submission', async () => {
    await renderRun(createNumberedTemplate(1, READING));
    await fillItemField(1, 'Reading', '1.2.3');
    await answerItem(1, 'Pass');

    await pressControl('Finish');

    expect(getItem(1).getByRole('alert')).toHaveTextContent('Enter a number, such as 2.4');
    expect(screen.queryByText('Submit inspection')).toBeNull();
  });

  it('can be made negative on the iOS keypad', async () => {
    await renderRun(createNumberedTemplate(1, READING));
    await fireEventAsync(screen.getByLabelText('Reading'), 'focus');
    await fillItemField(1, 'Reading', '4');

    await pressControl('Change sign');

    expect(screen.getByLabelText('Reading')).toHaveDisplayValue('-4');
  });

  it('shows the previous value on this turbine', async () => {
    const latestReading = {
      template_id: TEST_TEMPLATE_ID,
      item_key: 'item-1',
      value: 2.6,
      unit: 'bar',
      recorded_at: '2026-01-14T10:00:00Z',
    };

    await renderRun(createNumberedTemplate(1, READING), {
      turbine: [createTestTurbine({ latest_readings: [latestReading] })],
    });

    expect(screen.getByText('Last time 2.6 bar · 14 Jan')).toBeOnTheScreen();
  });
});

it.each([
  ['keeps an optional item’s answer after a double tap', 0, true],
  ['clears an optional item’s answer on a later tap', DOUBLE_TAP_INTERVAL_MS, false],
])('%s', async (_name, intervalMs, isChecked) => {
  const { services } = await renderRun(createNumberedTemplate(1, { required: false }));
  await answerItem(1, 'Fail');
  await act(async () => services.clock.advanceBy(intervalMs));

  await answerItem(1, 'Fail');

  expect(getItem(1).getByRole('radio', { name: 'Fail', checked: isChecked })).toBeOnTheScreen();
});

it('does not say "Saved" when storage fails', async () => {
  const { services } = await renderRun(createNumberedTemplate(1));
  services.keyValueStore.writeError = new Error('disk full');

  await answerItem(1, 'Pass');

  expect(screen.getByText('T-07 · Not saved')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Pass' })).toBeChecked();
});

it('summarises the failed items before submission', async () => {
  await renderRun(createNumberedTemplate(1));
  await answerItem(1, 'Fail');
  await fillItemField(1, 'What did you find?', 'Pads worn');

  await pressControl('Finish');

  expect(screen.getByRole('heading', { name: '1 failed item' })).toBeOnTheScreen();
  expect(screen.getByText('Pads worn')).toBeOnTheScreen();
});

it('lists failed items first once submitted', async () => {
  await renderRun(createNumberedTemplate(2));
  await answerItem(1, 'Pass');
  await answerItem(2, 'Fail');
  await fillItemField(2, 'What did you find?', 'Pads worn');

  await pressControl('Finish');
  await pressControl('Submit inspection');

  expect(screen.getAllByText(/^Check \d$/)[0]).toHaveTextContent('Check 2');
  expect(screen.queryAllByRole('radio')).toEqual([]);
});

it('shows a colleague’s draft read-only', async () => {
  const draft = createTestInspection({ status: 'draft', inspector_id: TEST_SUPERVISOR_ID });

  await renderRun(createNumberedTemplate(1), { inspection: [draft] }, { inspectionId: draft.id });

  expect(screen.getByText('Check 1')).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio')).toEqual([]);
});

it('reopens a submission that the server refused', async () => {
  const { server, services } = await renderRun(createNumberedTemplate(1));
  server.refuse('POST /inspections', { status: 422 });
  await answerItem(1, 'Pass');
  await pressControl('Finish');
  await pressControl('Submit inspection');

  await act(async () => services.connectivity.setOnline(true));

  expect(await screen.findByRole('radio', { name: 'Pass' })).toBeChecked();
  expect(screen.getByText(/Not synced yet/)).toBeOnTheScreen();
});

it('queues nothing for a draft that is deleted before it syncs', async () => {
  const { store } = await renderRun(createNumberedTemplate(1));
  await answerItem(1, 'Pass');

  await pressControl('Sections');
  await pressControl('Delete this draft');
  await pressControl('Delete draft');

  expect(store.getState().outbox).toEqual([]);
});
