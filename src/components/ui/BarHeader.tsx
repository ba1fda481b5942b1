import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { fontScaleLimits } from '../../theme/typography';
import { AppText } from './AppText';
import { HeaderRow } from './HeaderRow';
import { IconButton } from './IconButton';

interface Props {
  title: string;
  /** Text, or a component that renders only text. */
  subtitle?: ReactNode;
  /** Editors use `close`. */
  leading?: 'back' | 'close';
  /** Replaces the default, which is to go back. */
  onBack?: () => void;
  /** Icon buttons at the right. */
  children?: ReactNode;
}

/** The header of a pushed screen. */
export function BarHeader({ title, subtitle, leading = 'back', onBack, children }: Props) {
  const navigation = useNavigation();
  return (
    <HeaderRow>
      <IconButton
        icon={leading === 'back' ? ChevronLeft : X}
        label={leading === 'back' ? 'Back' : 'Close'}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="barTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={fontScaleLimits.chrome}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={fontScaleLimits.chrome}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, marginLeft: spacing.xs },
});
