import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View, type StyleProp, type ViewStyle } from 'react-native';
import { sizes } from '../../theme/metrics';
import { BAR_OVERLAP } from './pageInsets';
import { SetFocusedInputContext, type FocusedInput } from './useTrackFocusedInput';

/** Leaves room for the field's error message above the action bar. */
export const INPUT_CLEARANCE = BAR_OVERLAP + sizes.tile;

interface Props {
  /** Scrolls the content up by `distance` points. */
  scrollBy: (distance: number) => void;
  style: StyleProp<ViewStyle>;
  /** A scroll view or a list. */
  children: ReactNode;
}

/**
 * Keeps the focused `TextField` in view while the keyboard is open. The viewport shrinks before
 * `keyboardDidShow` on iOS and after it on Android, so both events trigger the check.
 */
export function InputViewport({ scrollBy, style, children }: Props) {
  const viewportRef = useRef<View>(null);
  const [focusedInput, setFocusedInput] = useState<FocusedInput>();

  function revealFocusedInput() {
    if (!focusedInput || !Keyboard.isVisible()) {
      return;
    }
    viewportRef.current?.measureInWindow((_x, viewportTop, _width, viewportHeight) => {
      focusedInput.view.measureInWindow((_inputX, top, _inputWidth, height) => {
        const hiddenHeight = top + height + INPUT_CLEARANCE - (viewportTop + viewportHeight);
        if (hiddenHeight > 0) {
          scrollBy(hiddenHeight);
        }
      });
    });
  }

  const handleChange = useEffectEvent(revealFocusedInput);
  useEffect(() => {
    handleChange();
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleChange());
    return () => subscription.remove();
  }, [focusedInput]);

  return (
    <View ref={viewportRef} onLayout={revealFocusedInput} style={style}>
      <SetFocusedInputContext value={setFocusedInput}>{children}</SetFocusedInputContext>
    </View>
  );
}
