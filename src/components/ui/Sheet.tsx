import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../theme/metrics';
import { IsInActionBarContext } from './ActionBar';
import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { SlideIn } from './SlideIn';
import { useSheetLifecycle } from './useSheetLifecycle';

export interface SheetProps {
  visible: boolean;
  title: string;
  /** Asks the owner to set `visible` to false. */
  onClose: () => void;
}

interface Props extends SheetProps {
  /** Called once the sheet has left the screen. See `useActionAfterClose`. */
  onClosed?: () => void;
  /** Buttons pinned under the content. */
  footer?: ReactNode;
  /** Pass false when the content is a list that scrolls itself. */
  scrollable?: boolean;
  /** Keeps the height constant while a search changes the content. */
  fullHeight?: boolean;
  children?: ReactNode;
}

/** A bottom sheet that avoids the keyboard and closes with Android's back button. */
export function Sheet({
  visible,
  title,
  onClose,
  onClosed,
  footer,
  scrollable = true,
  fullHeight = false,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useSheetLifecycle({ visible, onClose, onClosed });

  return (
    <Modal
      visible={visible}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + spacing.xxl }]}
      >
        <Pressable
          aria-hidden
          focusable={false}
          onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
          style={StyleSheet.absoluteFill}
        />
        <SlideIn
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            fullHeight && styles.fullHeight,
            { paddingBottom: Math.max(insets.bottom, spacing.lg) },
          ]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="barTitle" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <IconButton variant="plain" icon={X} label="Dismiss" onPress={onClose} />
          </View>
          <IsInActionBarContext value={false}>
            {scrollable ? (
              <FormScrollView
                style={styles.viewport}
                alwaysBounceVertical={false}
                contentContainerStyle={styles.content}
              >
                {children}
              </FormScrollView>
            ) : (
              children
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </IsInActionBarContext>
        </SlideIn>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
  viewport: { flexGrow: 1, flexShrink: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  footer: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.lg },
}));
