/** Leaves work in a phone's outbox. */
import type { Task } from '../../src/api/generated';
import type { Phone } from './Phone';

export async function waitForFirstSync({ page }: Phone): Promise<void> {
  await page.waitForFunction(() => !window.previewStore.getState().syncStatus.isInitialLoad);
}

/** Opens `task`, then loses the connection once the phone has it. */
export async function goOfflineOnTask(phone: Phone, task: Task): Promise<void> {
  await waitForFirstSync(phone);
  await phone.navigate('TaskDetail', { taskId: task.id });
  await phone.setOnline(false);
}

/** `task` must have an error code, which prefills the report. */
export async function submitTaskReport(phone: Phone, task: Task, solution: string): Promise<void> {
  await phone.navigate('ReportEditor', { taskId: task.id });
  await phone.fill('Solution applied', solution);
  await phone.tap('Submit report');
  await phone.getField('Solution applied').waitFor({ state: 'hidden' });
}
