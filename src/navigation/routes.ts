import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { FormDraft } from '@/domain/draft';
import type { ProjectFormValues } from '@/domain/projects/projectForm';
import type { ProjectStatus } from '@/domain/schemas/project';
import type { YarnFormValues } from '@/domain/stash/yarnForm';

export type TabRoutes = {
  Stash: undefined;
  Projects: undefined;
  Tools: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Yarn: { yarnId: string };
  /** Edits `yarnId`, or creates a yarn that is prefilled from `sourceYarnId` or blank. */
  YarnEditor: { yarnId?: string; sourceYarnId?: string; draft?: FormDraft<YarnFormValues> };
  PhotoViewer: { photoPaths: string[]; initialIndex: number };
  /** `status` is the initial status of a new project, or a requested change whose dates are out of order. */
  ProjectEditor: { projectId?: string; status?: ProjectStatus; draft?: FormDraft<ProjectFormValues> };
  Project: { projectId: string };
  /** `isRestored` is set when the screen is reopened from a draft at launch. */
  FinishSummary: { projectId: string; isRestored?: boolean };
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
  About: undefined;
  Licenses: undefined;
};

export type RouteProps<RouteName extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, RouteName>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- This declaration types useNavigation.
    interface RootParamList extends StackRoutes {}
  }
}
