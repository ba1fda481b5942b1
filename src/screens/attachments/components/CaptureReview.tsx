import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import type { AttachmentItem } from '../../../redux/uploads/slice';
import { attachmentKindAppearances } from '../../../theme/appearances';
import { spacing } from '../../../theme/metrics';
import { MediaPage } from './MediaPage';
import { MediaView } from './MediaView';

interface Props {
  /** Already stored, so leaving the screen in any way keeps it. */
  item: AttachmentItem;
  subtitle: string;
  /** Errors to show above the buttons. */
  banners: ReactNode;
  canAddAnother: boolean;
  onRetake: () => unknown;
  onAddAnother: () => void;
  onDone: () => void;
}

export function CaptureReview(props: Props) {
  const { item, subtitle, banners, canAddAnother, onRetake, onAddAnother, onDone } = props;
  return (
    <MediaPage
      title={`${attachmentKindAppearances[item.kind].label} added`}
      subtitle={subtitle}
      footer={
        <>
          {banners}
          <View style={styles.choices}>
            <Button variant="secondary" label="Retake" onPress={onRetake} style={styles.choice} />
            <Button
              variant="secondary"
              label="Add another"
              disabled={!canAddAnother}
              onPress={onAddAnother}
              style={styles.choice}
            />
          </View>
          <Button icon={Check} label="Done" onPress={onDone} />
        </>
      }
    >
      <MediaView item={item} />
    </MediaPage>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  choice: { flexGrow: 1 },
});
