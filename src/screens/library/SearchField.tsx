import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { useAppStore } from '../../state/StoreContext';

export function SearchField(): ReactElement {
  const query = useAppStore(state => state.query);
  const setQuery = useAppStore(state => state.setQuery);
  return (
    <TextField
      label="Search your prompts"
      placeholder="Search your prompts"
      role="searchbox"
      value={query}
      onChangeText={setQuery}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" size={22} />}
      trailing={
        query !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            size={20}
            onPress={() => setQuery('')}
          />
        )
      }
    />
  );
}
