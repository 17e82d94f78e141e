import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useAppStore } from '../../state/StoreContext';
import { spacing } from '../../theme';
import { Screen } from '../common/Screen';
import type { ScreenProps } from '../routes';
import { PileFilterChips } from './PileFilterChips';
import { PromptList } from './PromptList';
import { SearchField } from './SearchField';

export function LibraryScreen({ navigation }: ScreenProps<'Library'>): ReactElement {
  const openRecorder = useAppStore(state => state.openRecorder);
  const editNewPrompt = useAppStore(state => state.editNewPrompt);

  /** A second tap can arrive before the first one's screen covers the buttons. */
  function openRoute(routeName: 'Record' | 'Edit', prepare: () => void): void {
    if (!navigation.isFocused()) return;
    prepare();
    navigation.navigate(routeName);
  }

  return (
    <Screen
      buttons={
        <>
          <Button
            icon="microphone"
            label="Say something"
            onPress={() => openRoute('Record', openRecorder)}
          />
          <Button
            variant="secondary"
            icon="keyboard-outline"
            label="Type"
            onPress={() => openRoute('Edit', editNewPrompt)}
          />
        </>
      }
    >
      <View style={styles.header}>
        <AppText role="heading" variant="title">
          Saypile
        </AppText>
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <View style={styles.search}>
        <SearchField />
      </View>
      <PileFilterChips />
      <PromptList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    minHeight: 56,
    paddingLeft: spacing.lg,
    paddingRight: 6,
  },
  search: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
});
