import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { Gradient } from './Gradient';

export interface PageSlots {
  /** Pinned at the top: a `TabHeader` or `BarHeader`, and any filters under it. */
  header?: ReactNode;
  /** Pinned at the bottom and above the keyboard, usually an `ActionBar`. */
  footer?: ReactNode;
  /** An `AddButton`. */
  addButton?: ReactNode;
}

interface Props extends PageSlots {
  children?: ReactNode;
}

/** The gradient, safe areas and keyboard avoidance of every screen. It does not scroll. */
export function Page({ header, footer, addButton, children }: Props) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={styles.page}>
      <Gradient kind="page" />
      {/* Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
      >
        {header}
        <View style={styles.fill}>
          {children}
          {addButton}
        </View>
        {footer}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
}));
