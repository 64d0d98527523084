import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MessagePanel } from '../components';
import { useAppStore, useTranslate } from '../state';

export function ReadErrorScreen(): ReactNode {
  const translate = useTranslate();
  const launchApp = useAppStore(state => state.launchApp);
  const startFresh = useAppStore(state => state.startFresh);
  return (
    <SafeAreaView style={styles.screen}>
      <MessagePanel
        actions={[
          { label: translate('common.tryAgain'), onPress: launchApp },
          { label: translate('launch.startFresh'), onPress: startFresh, variant: 'secondary' },
        ]}
        icon="error"
        iconColor="danger"
        message={translate('launch.readErrorMessage')}
        title={translate('launch.readErrorTitle')}
      />
    </SafeAreaView>
  );
}

export function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const translate = useTranslate();
  return (
    <SafeAreaView style={styles.screen}>
      <MessagePanel
        actions={[{ label: translate('common.tryAgain'), onPress: onRetry }]}
        icon="error"
        iconColor="danger"
        message={translate('launch.crashMessage')}
        title={translate('launch.crashTitle')}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
