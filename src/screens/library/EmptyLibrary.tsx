import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { TextButton } from '../../components/TextButton';
import { useAppStore } from '../../state/StoreContext';

export function EmptyLibrary(): ReactElement {
  const query = useAppStore(state => state.query.trim());
  const isFiltered = useAppStore(state => state.filter !== 'all');
  const setFilter = useAppStore(state => state.setFilter);

  if (query !== '') {
    return (
      <EmptyState
        icon="text-search"
        title={`No prompts contain '${query}'`}
        message={isFiltered ? 'Only this pile was searched.' : 'Try fewer or different words.'}
      >
        {isFiltered && <TextButton label="Search all prompts" onPress={() => setFilter('all')} />}
      </EmptyState>
    );
  }
  if (isFiltered) {
    return (
      <EmptyState
        icon="layers-outline"
        title="Nothing in this pile"
        message="Say or type a prompt to add it here, or move one in from its menu."
      />
    );
  }
  return (
    <EmptyState
      icon="microphone-message"
      title="No prompts yet — say or type your first one"
      message="Then tap its card to copy it, and paste it into any app."
    />
  );
}
