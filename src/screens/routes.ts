import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type RouteParams = {
  Library: undefined;
  Edit: undefined;
  Settings: undefined;
  About: undefined;
  Piles: undefined;
  Import: undefined;

  // Sheets. One sheet leads to another by replacing its route, never by pushing over it.
  Record: undefined;
  PromptMenu: { promptId: string };
  MoveToPile: { promptId: string };
  DiscardDraft: undefined;
  TranscribeAgain: undefined;
  /** Without `pileId` it adds a pile, and then files `promptId` or the open draft there. */
  PileForm: { pileId?: string; promptId?: string } | undefined;
  DeletePile: { pileId: string };
  Language: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
