import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type HomeTabParamList = {
  ProjectList: undefined;
  PinList: undefined;
  Settings: undefined;
};

export type ProjectTabParamList = {
  Route: undefined;
  Pins: undefined;
  Documents: undefined;
};

/** `localDate` is the selected day; null or absent selects all days. */
export interface ProjectDayParams {
  projectId: string;
  localDate?: string | null;
}

export type RootStackParamList = {
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
  /** Without `projectId`, the form creates a project. */
  ProjectForm: { projectId?: string } | undefined;
  ProjectDetail: ProjectDayParams & { screen?: keyof ProjectTabParamList };
  FullScreenMap: ProjectDayParams;
  /** Without `pinId`, the editor creates a pin. */
  PinEditor: ProjectDayParams & { pinId?: string };
  PhotoViewer: { pinId: string; photoIds: string[]; initialIndex: number };
  TourSummary: { projectId: string };
  Export: ProjectDayParams;
  DocumentViewer: { projectId: string; documentId: string };
};

export type RootScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;
