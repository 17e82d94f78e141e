import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useStoreApi } from '../state/StoreContext';
import { useColors, useIsDark } from '../theme';
import { DiscardDraftSheet } from './edit/DiscardDraftSheet';
import { EditScreen } from './edit/EditScreen';
import { TranscribeAgainSheet } from './edit/TranscribeAgainSheet';
import { ImportScreen } from './import/ImportScreen';
import { LibraryScreen } from './library/LibraryScreen';
import { MoveToPileSheet } from './library/MoveToPileSheet';
import { PromptMenuSheet } from './library/PromptMenuSheet';
import { DeletePileSheet } from './piles/DeletePileSheet';
import { PileFormSheet } from './piles/PileFormSheet';
import { PilesScreen } from './piles/PilesScreen';
import { RecordSheet } from './record/RecordSheet';
import type { RouteParams } from './routes';
import { AboutScreen } from './settings/AboutScreen';
import { LanguageSheet } from './settings/LanguageSheet';
import { SettingsScreen } from './settings/SettingsScreen';

const Stack = createNativeStackNavigator<RouteParams>();

const RESTORED_DRAFT_STATE = { routes: [{ name: 'Library' }, { name: 'Edit' }] };

/** `Sheet` runs its own transition. */
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  gestureEnabled: false,
};

export function Navigator(): ReactElement {
  const store = useStoreApi();
  const [hasRestoredDraft] = useState(() => store.getState().draftMode === 'editing');
  const { background } = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  const animation = useReducedMotion() ? 'none' : 'default';

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      initialState={hasRestoredDraft ? RESTORED_DRAFT_STATE : undefined}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation, title: 'Saypile' }}>
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Edit" component={EditScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Piles" component={PilesScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Group screenOptions={SHEET_OPTIONS}>
          <Stack.Screen name="Record" component={RecordSheet} />
          <Stack.Screen name="PromptMenu" component={PromptMenuSheet} />
          <Stack.Screen name="MoveToPile" component={MoveToPileSheet} />
          <Stack.Screen name="DiscardDraft" component={DiscardDraftSheet} />
          <Stack.Screen name="TranscribeAgain" component={TranscribeAgainSheet} />
          <Stack.Screen name="PileForm" component={PileFormSheet} />
          <Stack.Screen name="DeletePile" component={DeletePileSheet} />
          <Stack.Screen name="Language" component={LanguageSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
