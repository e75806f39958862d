import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { ProjectStatus } from '@/domain/schemas/project';

export type TabRoutes = {
  Stash: undefined;
  Projects: undefined;
  Tools: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  YarnEditor: { yarnId?: string };
  /** `status` is the initial status of a new project, or a requested change whose dates are out of order. */
  ProjectEditor: { projectId?: string; status?: ProjectStatus };
  Project: { projectId: string };
  FinishSummary: { projectId: string };
  TimeLog: { projectId: string };
  Counter: { counterId: string };
  Gauge: undefined;
  YarnUsage: undefined;
  Shaping: undefined;
  HeldDouble: undefined;
  NeedleSizes: undefined;
  UnitConverter: undefined;
  SubstitutionNotes: undefined;
  SubstitutionNoteEditor: { noteId?: string };
  Charts: undefined;
  ChartEditor: { chartId: string };
};

export type RouteProps<RouteName extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, RouteName>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- This declaration types useNavigation.
    interface RootParamList extends StackRoutes {}
  }
}
