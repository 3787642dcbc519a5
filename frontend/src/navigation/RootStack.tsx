import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { AnswerStyleScreen } from '@/features/aiPractice/AnswerStyleScreen';
import { ChooseWordsScreen } from '@/features/aiPractice/ChooseWordsScreen';
import { ReauthenticationScreen } from '@/features/auth/ReauthenticationScreen';
import { AnkiExportScreen } from '@/features/backup/AnkiExportScreen';
import { BackupScreen } from '@/features/backup/BackupScreen';
import { WordDetailScreen } from '@/features/bank/WordDetailScreen';
import { PaywallScreen } from '@/features/billing/PaywallScreen';
import { LicencesScreen } from '@/features/dictionary/LicencesScreen';
import { DirectionEditorScreen } from '@/features/directions/DirectionEditorScreen';
import { DirectionsScreen } from '@/features/directions/DirectionsScreen';
import { ExamHistoryScreen } from '@/features/exams/ExamHistoryScreen';
import { ExamResultScreen } from '@/features/exams/ExamResultScreen';
import { ExamRunnerScreen } from '@/features/exams/ExamRunnerScreen';
import { MistakesScreen } from '@/features/exams/MistakesScreen';
import { ImageWordsScreen } from '@/features/images/ImageWordsScreen';
import { AddMaterialScreen } from '@/features/materials/AddMaterialScreen';
import { PlayerScreen } from '@/features/player/PlayerScreen';
import { ProgressScreen } from '@/features/progress/ProgressScreen';
import { PronunciationMapScreen } from '@/features/pronunciation/PronunciationMapScreen';
import { ReminderScreen } from '@/features/reminders/ReminderScreen';
import { ReviewSessionScreen } from '@/features/review/ReviewSessionScreen';
import { SentenceDetailScreen } from '@/features/sentence/SentenceDetailScreen';
import { AccountScreen } from '@/features/settings/AccountScreen';
import { AppLanguageScreen } from '@/features/settings/AppLanguageScreen';
import { PrivacyScreen } from '@/features/settings/PrivacyScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { StorageCleanupScreen } from '@/features/storage/StorageCleanupScreen';

import { HomeTabs } from './HomeTabs';
import type { RootStackRoutes } from './routes';

const Stack = createNativeStackNavigator<RootStackRoutes>();

// Not a native modal, which iOS would draw above the app's bottom sheets.
const TASK_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;

/** Starts at Home, or at the Direction Picker while the account has no direction. */
export function RootStack({ hasDirection }: { hasDirection: boolean }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasDirection && (
        <Stack.Group>
          <Stack.Screen name="Home" component={HomeTabs} />
          <Stack.Screen name="AddMaterial" component={AddMaterialScreen} options={TASK_OPTIONS} />
          <Stack.Screen name="ImageWords" component={ImageWordsScreen} />
          <Stack.Screen name="Player" component={PlayerScreen} />
          <Stack.Screen name="SentenceDetail" component={SentenceDetailScreen} />
          <Stack.Screen name="WordDetail" component={WordDetailScreen} />
          <Stack.Screen
            name="ReviewSession"
            component={ReviewSessionScreen}
            options={TASK_OPTIONS}
          />
          <Stack.Screen name="Progress" component={ProgressScreen} />
          <Stack.Screen name="PronunciationMap" component={PronunciationMapScreen} />
          <Stack.Screen name="ChooseWords" component={ChooseWordsScreen} />
          <Stack.Screen name="AnswerStyle" component={AnswerStyleScreen} />
          <Stack.Screen name="ExamRunner" component={ExamRunnerScreen} options={TASK_OPTIONS} />
          <Stack.Screen name="ExamResult" component={ExamResultScreen} />
          <Stack.Screen name="Mistakes" component={MistakesScreen} />
          <Stack.Screen name="ExamHistory" component={ExamHistoryScreen} />
          <Stack.Screen name="AnkiExport" component={AnkiExportScreen} />
        </Stack.Group>
      )}
      <Stack.Screen name="Directions" component={DirectionsScreen} />
      <Stack.Screen name="DirectionEditor" component={DirectionEditorScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen
        name="Reauthentication"
        component={ReauthenticationScreen}
        options={TASK_OPTIONS}
      />
      <Stack.Screen name="Paywall" component={PaywallScreen} options={TASK_OPTIONS} />
      <Stack.Screen name="Reminder" component={ReminderScreen} />
      <Stack.Screen name="AppLanguage" component={AppLanguageScreen} />
      <Stack.Screen name="StorageCleanup" component={StorageCleanupScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Licences" component={LicencesScreen} />
    </Stack.Navigator>
  );
}
