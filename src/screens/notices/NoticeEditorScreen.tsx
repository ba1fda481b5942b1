import { BarHeader } from '../../components/ui/BarHeader';
import { DetailSkeleton } from '../../components/ui/DetailSkeleton';
import { ScrollPage } from '../../components/ui/ScrollPage';
import { useAutosave } from '../../hooks/useAutosave';
import type { ScreenProps } from '../../navigation/routes';
import { noticeKindAppearances } from '../../theme/appearances';
import { NoticeForm } from './components/NoticeForm';

export function NoticeEditorScreen({ route }: ScreenProps<'NoticeEditor'>) {
  const { kind, siteId } = route.params;
  const autosave = useAutosave<string>(`notice/${kind}`);

  if (!autosave.isLoaded) {
    return (
      <ScrollPage header={<BarHeader leading="close" title={noticeKindAppearances[kind].label} />}>
        <DetailSkeleton />
      </ScrollPage>
    );
  }
  return <NoticeForm kind={kind} siteId={siteId} autosave={autosave} />;
}
