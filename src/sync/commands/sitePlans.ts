import type { NoticeCreate, TurbineStatus } from '../../api/generated';
import type { OutboxChange } from '../../redux/outbox/types';
import {
  buildItem,
  listItemsOf,
  listSupersededSaves,
  planAppend,
  planReplacement,
  requireRecord,
  type PlanContext,
} from './itemBuilder';
import { selectRecord } from '../../redux/records/selectors';

export function planTurbineStatus(
  context: PlanContext,
  turbineId: string,
  status: TurbineStatus,
): OutboxChange {
  const turbine = requireRecord(context.state, 'turbine', turbineId);
  const target = { ...turbine, turbine_id: turbineId, summary: '' };
  return planReplacement(
    buildItem(context, target, { operation: 'setTurbineStatus', payload: { status } }),
    listSupersededSaves(listItemsOf(context.state, turbineId, ['setTurbineStatus'])),
  );
}

export function planNoticeCreation(context: PlanContext, payload: NoticeCreate): OutboxChange {
  const { state } = context;
  const replacedItems = listSupersededSaves(listItemsOf(state, payload.id, ['createNotice']));
  if (replacedItems.length === 0 && selectRecord(state, 'notice', payload.id)) {
    return {};
  }
  const target = { ...payload, summary: payload.text };
  const item = buildItem(context, target, { operation: 'createNotice', payload });
  return planReplacement(item, replacedItems);
}

function planNoticeAction(
  context: PlanContext,
  noticeId: string,
  operation: 'acknowledgeNotice' | 'clearNotice',
): OutboxChange {
  const notice = requireRecord(context.state, 'notice', noticeId);
  return planAppend(context, { ...notice, summary: notice.text }, { operation, payload: {} });
}

export function planNoticeAcknowledgement(context: PlanContext, noticeId: string): OutboxChange {
  return planNoticeAction(context, noticeId, 'acknowledgeNotice');
}

export function planNoticeClearance(context: PlanContext, noticeId: string): OutboxChange {
  return planNoticeAction(context, noticeId, 'clearNotice');
}

export function planNotificationRead(context: PlanContext, notificationId: string): OutboxChange {
  const notification = selectRecord(context.state, 'notification', notificationId);
  if (notification?.read_at) {
    return {};
  }
  // A tap on a system notification can come before the pull that delivers its record.
  const target = { id: notificationId, site_id: notification?.site_id ?? '', summary: '' };
  return planAppend(context, target, { operation: 'markNotificationRead', payload: {} });
}
