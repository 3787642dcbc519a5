import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { MaterialType } from '@/database/schema/materials';

export type HomeTabRoutes = Record<
  'Materials' | 'WordBank' | 'Review' | 'AiPractice' | 'Exams',
  undefined
>;

/** `itemIds` limits a session to those items, as after an exam. */
interface ReviewSessionParameters {
  mode: 'due' | 'early';
  itemIds?: string[];
}

/** Why the paywall opened. It has no reason when opened from Settings. */
export type PaywallReason =
  { limit: 'directions' } | { limit: 'materials' } | { limit: 'aiRequests'; resetAt: string };

interface RouteParameters {
  Home: NavigatorScreenParams<HomeTabRoutes> | undefined;
  Directions: undefined;
  DirectionEditor: { directionId: string } | undefined;
  AddMaterial: { type: MaterialType } | undefined;
  ImageWords: { materialId: string };
  Player: { materialId: string; segmentIndex?: number };
  SentenceDetail: { segmentId: string };
  WordDetail: { itemId: string; isFromReview?: boolean };
  ReviewSession: ReviewSessionParameters;
  Progress: undefined;
  PronunciationMap: undefined;
  ChooseWords: { mode: 'conversation' | 'translation' | 'rewrite' | 'output' };
  AnswerStyle: undefined;
  ExamRunner: { examId: string };
  ExamResult: { examId: string };
  Mistakes: undefined;
  ExamHistory: undefined;
  Settings: undefined;
  Account: undefined;
  Reauthentication: undefined;
  Paywall: PaywallReason | undefined;
  Reminder: undefined;
  AppLanguage: undefined;
  StorageCleanup: undefined;
  Backup: undefined;
  AnkiExport: undefined;
  Privacy: undefined;
  Licences: undefined;
}

/** React Navigation needs a mapped type: an interface has no implicit index signature. */
export type RootStackRoutes = { [Name in keyof RouteParameters]: RouteParameters[Name] };

export type ScreenProps<Name extends keyof RootStackRoutes> = NativeStackScreenProps<
  RootStackRoutes,
  Name
>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootStackRoutes>>();
}
