import { useEffect, useRef, useState, type ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { MenuSheet } from '../../components/MenuSheet';
import { isBlank } from '../../prompts/text';
import { createPreview } from '../../search/preview';
import { findPrompt } from '../../state/librarySlice';
import { useStoreApi } from '../../state/StoreContext';
import { durations } from '../../theme';
import type { ScreenProps } from '../routes';

export function PromptMenuSheet({ navigation, route }: ScreenProps<'PromptMenu'>): ReactElement {
  const { promptId } = route.params;
  const store = useStoreApi();
  const { sharePrompt, editPrompt, deletePrompt } = store.getState();
  // Read once, so that the sheet keeps its text while it closes after Delete.
  const [prompt] = useState(() => findPrompt(store.getState(), promptId));
  const isShareRequested = useRef(false);

  useEffect(
    () => () => {
      // iOS cannot present the share sheet until the native modal has been dismissed as well.
      if (prompt && isShareRequested.current) setTimeout(() => sharePrompt(prompt), durations.base);
    },
    [prompt, sharePrompt]
  );

  if (prompt === null) return <MenuSheet label="Prompt actions" />;
  const hasText = !isBlank(prompt.text);

  return (
    <MenuSheet label="Prompt actions">
      <AppText variant="detail" color="textMuted" numberOfLines={2}>
        {createPreview(prompt)}
      </AppText>
      <ListGroup>
        {hasText && (
          <ListRow
            icon="share-variant-outline"
            title="Share"
            onPress={() => {
              isShareRequested.current = true;
              navigation.goBack();
            }}
          />
        )}
        <ListRow
          icon="pencil-outline"
          title="Edit"
          onPress={() => {
            editPrompt(prompt);
            navigation.replace('Edit');
          }}
        />
        <ListRow
          icon="folder-move-outline"
          title="Move to pile"
          trailing={<Icon name="chevron-right" size={22} />}
          onPress={() => navigation.replace('MoveToPile', { promptId })}
        />
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title="Delete"
          onPress={() => {
            void deletePrompt(promptId);
            navigation.goBack();
          }}
        />
      </ListGroup>
    </MenuSheet>
  );
}
