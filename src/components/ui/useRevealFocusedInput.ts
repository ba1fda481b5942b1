import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type View } from 'react-native';
import { sizes } from '../../theme/metrics';
import { BAR_OVERLAP } from './pageInsets';

/** Leaves room for the field's error message above the action bar. */
const INPUT_CLEARANCE = BAR_OVERLAP + sizes.tile;

interface ViewportProps {
  ref: RefObject<View | null>;
  onLayout: () => void;
}

/**
 * Calls `scrollBy` when the keyboard hides the focused input. Spread the result on the view that
 * wraps the scrolling content. Its layout changes before `keyboardDidShow` on iOS and after it on
 * Android, so both events trigger the check.
 */
export function useRevealFocusedInput(scrollBy: (distance: number) => void): ViewportProps {
  const viewportRef = useRef<View>(null);

  function revealFocusedInput() {
    const viewport = viewportRef.current;
    if (!viewport || !Keyboard.isVisible()) {
      return;
    }
    const input = TextInput.State.currentlyFocusedInput();
    // `measureLayout` succeeds only for a descendant, which excludes inputs of sheets and other screens.
    input?.measureLayout(viewport, () => {
      viewport.measureInWindow((_viewportLeft, viewportTop, _viewportWidth, viewportHeight) => {
        input.measureInWindow((_left, top, _width, height) => {
          const hiddenHeight = top + height + INPUT_CLEARANCE - (viewportTop + viewportHeight);
          if (hiddenHeight > 0) {
            scrollBy(hiddenHeight);
          }
        });
      });
    });
  }

  const handleKeyboardShown = useEffectEvent(revealFocusedInput);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);

  return { ref: viewportRef, onLayout: revealFocusedInput };
}
