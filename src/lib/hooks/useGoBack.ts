import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useAccount, useOptionalBusiness } from './useSelection';

/** Returns a function that restarts navigation on the first screen that the user may see. */
export function useGoHome(): () => void {
  const navigation = useNavigation();
  const hasAccount = useAccount() !== null;
  const accountHome = useOptionalBusiness() === null ? 'businesses/index' : '(tabs)';
  const name = hasAccount ? accountHome : 'welcome';
  return () => navigation.dispatch(CommonActions.reset({ routes: [{ name }] }));
}

/** Returns a function that leaves the screen, also when a link opened it with nothing beneath. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const goHome = useGoHome();
  return () => (navigation.canGoBack() ? navigation.goBack() : goHome());
}
