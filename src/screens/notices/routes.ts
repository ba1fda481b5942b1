import type { NoticeKind } from '../../api/generated';

export type NoticeRoutes = {
  Notices: undefined;
  NoticeDetail: { noticeId: string };
  NoticeEditor: { kind: NoticeKind; siteId?: string };
};
