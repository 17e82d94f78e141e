import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { ScrollBody } from '../../components/ScrollBody';
import { spacing } from '../../theme';

const CONTENT = {
  unreadableDatabase: {
    icon: 'database-alert-outline',
    title: "Your library didn't open",
    message:
      'Nothing has been changed or deleted. Check that your phone has free storage, then try again.',
  },
  newerDatabase: {
    icon: 'update',
    title: 'Update Saypile to continue',
    message:
      'Your library was saved by a newer version of the app. Nothing has been changed or deleted.',
  },
  renderError: {
    icon: 'alert-circle-outline',
    title: 'Something went wrong',
    message: 'Your prompts are safe, and so is anything you were writing.',
  },
} satisfies Record<string, { icon: IconName; title: string; message: string }>;

interface RecoveryScreenProps {
  problem: keyof typeof CONTENT;
  onRetry(): void;
}

export function RecoveryScreen({ problem, onRetry }: RecoveryScreenProps): ReactElement {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollBody isCentered>
        <EmptyState isError {...CONTENT[problem]} />
      </ScrollBody>
      <View style={styles.buttons}>
        <ButtonRow>
          <Button icon="refresh" label="Try again" onPress={onRetry} />
        </ButtonRow>
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  buttons: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
