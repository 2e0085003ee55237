import { useNavigationState } from 'expo-router/react-navigation';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SnackbarHost } from '@/components/ui/SnackbarHost';
import { QueriesEnabledContext } from '@/lib/hooks/useLiveQuery';
import { layout } from '@/theme/layout';

/** The selected tab stays live beneath a form, so its figures are current when the form closes. */
export function TabScene({
  routeKey,
  children,
}: PropsWithChildren<{ routeKey: string }>): ReactNode {
  const isSelected = useNavigationState((state) => state.routes[state.index]?.key === routeKey);
  return (
    <View style={[layout.fill, !isSelected && styles.hidden]}>
      <QueriesEnabledContext value={isSelected}>{children}</QueriesEnabledContext>
      <SnackbarHost position="bottom" />
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
