import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AccountRoutes } from './account';
import type { ChatRoutes } from './chat';
import type { DocumentsRoutes } from './documents';
import type { MediaRoutes } from './media';
import type { MeetingsRoutes } from './meetings';
import type { ProjectsRoutes } from './projects';

export type TabRoutes = {
  Communication: { segment?: 'chats' | 'meetings' } | undefined;
  Documents: undefined;
  Projects: { segment?: 'tasks' | 'hub' | 'timesheet'; date?: string } | undefined;
  Activity: { segment?: 'notifications' | 'pending' } | undefined;
  Assistant: undefined;
};

export type Routes = { Home: NavigatorScreenParams<TabRoutes> | undefined } & AccountRoutes &
  ChatRoutes &
  DocumentsRoutes &
  MediaRoutes &
  MeetingsRoutes &
  ProjectsRoutes;
