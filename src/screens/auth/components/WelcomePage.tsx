import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { ScrollPage } from '../../../components/ui/ScrollPage';
import { useIsKeyboardVisible } from '../../../components/ui/useIsKeyboardVisible';
import { WindFarmIllustration } from '../../../components/ui/WindFarmIllustration';
import { spacing } from '../../../theme/metrics';

const MIN_ILLUSTRATION_HEIGHT = 96;
const MAX_ILLUSTRATION_HEIGHT = 260;

interface Props {
  /** The line under the app's name. */
  subtitle: string;
  /** The approximate height of everything but the illustration. */
  contentHeight?: number;
  children: ReactNode;
}

/** The illustration gives way to the form on a short phone and while the keyboard is open. */
export function WelcomePage({ subtitle, contentHeight = 440, children }: Props) {
  const isKeyboardVisible = useIsKeyboardVisible();
  const freeHeight = useWindowDimensions().height - contentHeight;
  const illustrationHeight = Math.min(
    Math.max(freeHeight, MIN_ILLUSTRATION_HEIGHT),
    MAX_ILLUSTRATION_HEIGHT,
  );
  return (
    <ScrollPage>
      {!isKeyboardVisible && (
        <View style={styles.brand}>
          <WindFarmIllustration height={illustrationHeight} />
          <AppText role="heading" variant="display" align="center">
            Uptower
          </AppText>
        </View>
      )}
      <AppText variant="bodyStrong" color="textSecondary" align="center" style={styles.subtitle}>
        {subtitle}
      </AppText>
      {children}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  brand: { marginHorizontal: -spacing.gutter, marginBottom: -spacing.sm },
  subtitle: { marginBottom: spacing.sm },
});
