import type { Id, NoticeKind } from '../../api/generated';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { noticeKindAppearances } from '../../theme/appearances';
import type { MenuAction } from '../ui/ActionMenu';

/** The tiles that open the notice editor, for `siteId` if given. */
export function useNewNoticeActions(siteId?: Id): MenuAction[] {
  const navigation = useAppNavigation();
  const buildAction = (kind: NoticeKind, description: string): MenuAction => ({
    ...noticeKindAppearances[kind],
    description,
    onPress: () => navigation.navigate('NoticeEditor', { kind, siteId }),
  });
  return [
    buildAction('update', 'Tell everyone on site'),
    buildAction('weather_hold', 'Stop all work on site'),
  ];
}
