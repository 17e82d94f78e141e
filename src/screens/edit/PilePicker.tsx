import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ChipRow, type ChipRowItem } from '../../components/ChipRow';
import { useAppStore } from '../../state/StoreContext';
import { spacing } from '../../theme';
import { useAppNavigation } from '../routes';

export function PilePicker(): ReactElement {
  const navigation = useAppNavigation();
  const piles = useAppStore(state => state.piles);
  const selectedPileId = useAppStore(state => state.draft.pileId);
  const updateDraft = useAppStore(state => state.updateDraft);

  function createChoice(pileId: string | null, label: string, dotColor?: string): ChipRowItem {
    return {
      id: `pile:${pileId}`,
      label,
      dotColor,
      emphasis: 'subtle',
      isSelected: pileId === selectedPileId,
      onPress: () => updateDraft({ pileId }),
    };
  }

  const chips: ChipRowItem[] = [
    createChoice(null, 'None'),
    ...piles.map(pile => createChoice(pile.id, pile.name, pile.color)),
    { id: 'new', icon: 'plus', label: 'New pile', onPress: () => navigation.navigate('PileForm') },
  ];
  return (
    <>
      <AppText variant="captionStrong" color="textMuted" style={styles.label}>
        Pile
      </AppText>
      <ChipRow label="Pile" chips={chips} />
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginLeft: 20, marginTop: spacing.md },
});
