import { usePreventRemove } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { canSaveDraft } from '../../prompts/draft';
import { selectHasUnsavedChanges } from '../../state/editorSlice';
import { useAppStore } from '../../state/StoreContext';
import { spacing } from '../../theme';
import { Screen } from '../common/Screen';
import type { ScreenProps } from '../routes';
import { EditorPanels } from './EditorPanels';
import { PilePicker } from './PilePicker';
import { PromptInput } from './PromptInput';

export function EditScreen({ navigation }: ScreenProps<'Edit'>): ReactElement {
  const isOpen = useAppStore(state => state.draftMode === 'editing');
  const isNew = useAppStore(state => state.originalPrompt === null);
  const canSave = useAppStore(state => canSaveDraft(state.draft));
  const hasUnsavedChanges = useAppStore(selectHasUnsavedChanges);
  const saveDraft = useAppStore(state => state.saveDraft);
  const closeEditorIfUnchanged = useAppStore(state => state.closeEditorIfUnchanged);

  usePreventRemove(hasUnsavedChanges, () => navigation.navigate('DiscardDraft'));

  // Save and Discard close the draft, and the screen follows.
  useEffect(() => {
    if (!isOpen) navigation.popTo('Library');
  }, [isOpen, navigation]);

  useEffect(() => closeEditorIfUnchanged, [closeEditorIfUnchanged]);

  return (
    <Screen>
      <Header
        title={isNew ? 'New prompt' : 'Edit prompt'}
        action={<Button isCompact label="Save" isDisabled={!canSave} onPress={saveDraft} />}
      />
      <EditorPanels />
      <View style={styles.input}>
        <PromptInput />
      </View>
      <PilePicker />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, marginTop: spacing.sm, minHeight: 90, paddingHorizontal: spacing.lg },
});
