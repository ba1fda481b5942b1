import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../theme/metrics';
import { fontScaleLimits } from '../../theme/typography';
import { AppText } from './AppText';
import { HeaderRow } from './HeaderRow';

interface Props {
  title: string;
  /** The small line above the title, such as the date and site. */
  overline?: string;
  /** Badges and icon buttons at the right. */
  children?: ReactNode;
}

/** The large header of a tab's first screen. */
export function TabHeader({ title, overline, children }: Props) {
  return (
    <HeaderRow>
      <View style={styles.titles}>
        {overline ? (
          <AppText
            variant="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={fontScaleLimits.chrome}
          >
            {overline}
          </AppText>
        ) : null}
        <AppText
          role="heading"
          variant="pageTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={fontScaleLimits.chrome}
        >
          {title}
        </AppText>
      </View>
      {children}
    </HeaderRow>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, justifyContent: 'center', minHeight: sizes.input },
});
