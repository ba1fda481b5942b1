import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BarHeader } from '../../../components/ui/BarHeader';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { spacing } from '../../../theme/metrics';
import { darkTheme } from '../../../theme/themes';
import { ThemeContext } from '../../../theme/useTheme';

interface Props {
  title: string;
  subtitle?: string;
  /** An icon button at the header's right. */
  headerAction?: ReactNode;
  /** The controls under the media. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A black page whose content uses the dark theme, whatever the app's theme is. */
export function MediaPage({ title, subtitle, headerAction, footer, children }: Props) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={darkTheme}>
      <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        {isFocused && <StatusBar barStyle="light-content" />}
        <BarHeader title={title} subtitle={subtitle} leading="close">
          {headerAction}
        </BarHeader>
        <View style={styles.media}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </ThemeContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.mediaBackground },
  media: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  footer: { gap: spacing.md, padding: spacing.gutter },
}));
