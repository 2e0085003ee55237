import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Only iOS reports the keyboard before it moves.
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

// iOS also reports a show event for a suppressed keyboard, and for a hardware keyboard's toolbar.
const MIN_KEYBOARD_HEIGHT = 120;

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, ({ endCoordinates }) =>
        setIsVisible(endCoordinates.height >= MIN_KEYBOARD_HEIGHT),
      ),
      Keyboard.addListener(HIDE_EVENT, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}
