import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';
import { blockDoubleTap } from '@/store/touchBlocking';
import { useGoBack } from './useGoBack';

export interface DiscardGuard {
  /** True while the user is being asked whether to discard their input. */
  isConfirming: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
  /** Lets the next navigation through, once the input is saved. */
  disableGuard: () => void;
  /** Leaves the screen without asking. */
  closeScreen: () => void;
}

/** Intercepts every way of leaving a form with unsaved input, Android's back button included. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isDisabled = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isDisabled.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function disableGuard(): void {
    isDisabled.current = true;
  }

  return {
    isConfirming: blockedAction !== null,
    confirmDiscard() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelDiscard: () => setBlockedAction(null),
    disableGuard,
    closeScreen() {
      disableGuard();
      blockDoubleTap();
      if (navigation.isFocused()) goBack();
    },
  };
}
