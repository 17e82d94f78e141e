import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../state/StoreContext';
import { AppMark } from '../common/AppMark';
import { RecoveryScreen } from './RecoveryScreen';

/** Shows `children` only once the library is loaded, so that the empty state never flashes. */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
  const launchStatus = useAppStore(state => state.launchStatus);
  const launch = useAppStore(state => state.launch);

  if (launchStatus === 'ready') return children;
  if (launchStatus !== 'loading') return <RecoveryScreen problem={launchStatus} onRetry={launch} />;
  return (
    <View style={styles.splash}>
      <AppMark />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: { alignItems: 'center', flex: 1, justifyContent: 'center' },
});
