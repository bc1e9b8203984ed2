import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { RunSummary } from '../drive/runSummary';
import type { RunRequest } from '../road/types';

export type TabParamList = {
  Play: undefined;
  Handbook: undefined;
  Mistakes: undefined;
  Progress: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Levels: undefined;
  PracticeSetup: undefined;
  EndlessSetup: undefined;
  Drive: { request: RunRequest };
  Result: { summary: RunSummary };
  RunMistakes: { runId: string };
  MistakeDetail: { mistakeId: string };
  SignDetail: { signId: string };
  Review: undefined;
  About: undefined;
  Licences: undefined;
};

export type RootScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;
