import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { chooseLeastUsedColor } from '../../piles/colors';
import { validatePileName, type Pile } from '../../piles/pile';
import { describeFailure } from '../../state/failureMessage';
import { useAppStore, useStoreApi } from '../../state/StoreContext';
import { spacing } from '../../theme';
import { Notice } from '../common/Notice';
import type { ScreenProps } from '../routes';
import { ColorPicker } from './ColorPicker';
import { PileNameField } from './PileNameField';
import { usePileMoves } from './usePileMoves';

export function PileFormSheet({ navigation, route }: ScreenProps<'PileForm'>): ReactElement {
  const { pileId, promptId } = route.params ?? {};
  const { piles, savePile, movePrompt, updateDraft } = useStoreApi().getState();
  const pile = useAppStore(state => state.piles.find(({ id }) => id === pileId));
  // Read once, so that the saved pile is not reported as its own duplicate while the sheet closes.
  const [otherPiles] = useState(() => piles.filter(({ id }) => id !== pileId));
  const [name, setName] = useState(pile?.name ?? '');
  const [color, setColor] = useState(pile?.color ?? chooseLeastUsedColor(piles));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const isSaving = useRef(false);
  const nameError = validatePileName(name, otherPiles);
  const title = pile ? 'Edit pile' : 'New pile';

  async function submitForm(): Promise<void> {
    setHasSubmitted(true);
    if (nameError !== null || isSaving.current) return;
    isSaving.current = true;
    try {
      const savedPile = await savePile({ id: pileId, name, color });
      if (promptId !== undefined) void movePrompt(promptId, savedPile.id);
      else if (!pile) updateDraft({ pileId: savedPile.id });
      navigation.goBack();
    } catch (error) {
      isSaving.current = false;
      setSaveError(describeFailure("The pile wasn't saved.", error));
    }
  }

  return (
    <Sheet
      label={title}
      hasTextInput
      footer={
        <ButtonRow>
          {pile ? (
            <Button
              variant="secondaryDanger"
              label="Delete pile"
              onPress={() => navigation.replace('DeletePile', { pileId: pile.id })}
            />
          ) : (
            <Button variant="secondary" label="Cancel" onPress={() => navigation.goBack()} />
          )}
          <Button label="Save" onPress={submitForm} />
        </ButtonRow>
      }
    >
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {pile && otherPiles.length > 0 && <MoveButtons pile={pile} />}
        {pile && <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />}
      </View>
      {saveError !== null && <Notice tone="danger" text={saveError} />}
      <PileNameField
        name={name}
        color={color}
        error={nameError === 'empty' && !hasSubmitted ? null : nameError}
        autoFocus={!pile}
        onChange={setName}
        onSubmit={submitForm}
      />
      <ColorPicker selectedColor={color} onChange={setColor} />
    </Sheet>
  );
}

function MoveButtons({ pile }: { pile: Pile }): ReactElement[] {
  return usePileMoves(pile).map(({ name, label, icon, isPossible, perform }) => (
    <IconButton
      key={name}
      icon={icon}
      label={label}
      size={22}
      isDisabled={!isPossible}
      onPress={perform}
    />
  ));
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    marginRight: -spacing.sm,
    marginVertical: -spacing.sm,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
});
