import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { Keyboard, Platform } from 'react-native';

interface Options {
  visible: boolean;
  onClose: () => void;
  onClosed?: () => void;
}

/** What `Modal` leaves undone when a sheet opens, closes or loses its screen. */
export function useSheetLifecycle({ visible, onClose, onClosed }: Options): void {
  const navigation = useContext(NavigationContext);
  const wasVisibleRef = useRef(false);

  // KeyboardAvoidingView ignores a keyboard that was already open when it mounted.
  useEffect(() => {
    if (visible && Keyboard.isVisible()) {
      Keyboard.dismiss();
    }
  }, [visible]);

  // On iOS a sheet would stay above the screen that a tapped notification opens.
  useEffect(
    () => (visible ? navigation?.addListener('blur', () => onClose()) : undefined),
    [navigation, visible, onClose],
  );

  // Android's Modal has no `onDismiss`, and can present the next one at once.
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisibleRef.current && !visible) {
      onClosed?.();
    }
    wasVisibleRef.current = visible;
  }, [visible, onClosed]);
}
