import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  type Dispatch,
  type SetStateAction,
} from 'react';
import type { View } from 'react-native';

/** Each resize creates a new object, so that the viewport measures the same view again. */
export interface FocusedInput {
  view: View;
}

export const SetFocusedInputContext = createContext<Dispatch<
  SetStateAction<FocusedInput | undefined>
> | null>(null);

/**
 * Reports an input to the nearest `InputViewport` when it gains focus, and when a new line makes
 * it grow. Spread the result on the input's box.
 */
export function useTrackFocusedInput(isFocused: boolean) {
  const boxRef = useRef<View>(null);
  const setFocusedInput = useContext(SetFocusedInputContext);

  function reportInput() {
    if (isFocused && boxRef.current) {
      setFocusedInput?.({ view: boxRef.current });
    }
  }

  const handleFocus = useEffectEvent(reportInput);
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const view = boxRef.current;
    handleFocus();
    // The next input's focus event can precede this input's blur event.
    return () => setFocusedInput?.(input => (input?.view === view ? undefined : input));
  }, [isFocused, setFocusedInput]);

  return { ref: boxRef, onLayout: reportInput };
}
