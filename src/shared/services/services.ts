import type { AccountServices } from './account';
import type { AssistantServices } from './assistant';
import type { DocumentsServices } from './documents';
import type { MediaServices } from './media';
import type { MeetingsServices } from './meetings';
import type { PlatformServices } from './platform';
import type { ProjectsServices } from './projects';

/** Every device capability. index.js passes the phone adapters, dev/ browser ones, and tests fakes. */
export type Services = AccountServices &
  AssistantServices &
  DocumentsServices &
  MediaServices &
  MeetingsServices &
  PlatformServices &
  ProjectsServices;
