import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface HeaderProps {
  title: string;
  action?: ReactNode;
}

export function Header({ title, action }: HeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon="chevron-left"
          label="Back"
          size={32}
          color="accent"
          onPress={() => navigation.goBack()}
        />
      </View>
      <AppText role="heading" variant="screenTitle" isCentered style={styles.title}>
        {title}
      </AppText>
      <View style={action ? styles.action : styles.side}>{action}</View>
    </View>
  );
}

const SIDE_WIDTH = 96;

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', minHeight: 56 },
  // The title is centered between equal sides, which give way when large text needs the room.
  side: {
    flexBasis: SIDE_WIDTH,
    flexShrink: 100,
    minWidth: TOUCH_TARGET + spacing.xs,
    paddingLeft: spacing.xs,
  },
  action: { alignItems: 'flex-end', minWidth: SIDE_WIDTH, paddingRight: spacing.lg },
  title: { flexGrow: 1, flexShrink: 1 },
});
