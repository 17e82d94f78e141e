import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  cancelLabel: string;
  confirmLabel: string;
  onConfirm(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmationSheet(props: ConfirmationSheetProps): ReactElement {
  const { title, message, cancelLabel, confirmLabel, onConfirm } = props;
  const navigation = useNavigation();
  return (
    <Sheet
      label={title}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={cancelLabel} onPress={() => navigation.goBack()} />
          <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
        </ButtonRow>
      }
    >
      <View style={styles.texts}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {message}
        </AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.sm, paddingBottom: spacing.sm },
});
