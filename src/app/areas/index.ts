import type { Area } from './area';
import { accountArea } from './account';
import { assistantArea } from './assistant';
import { chatArea } from './chat';
import { documentsArea } from './documents';
import { mediaArea } from './media';
import { meetingsArea } from './meetings';
import { projectsArea } from './projects';

export const AREAS: Area[] = [
  chatArea,
  mediaArea,
  documentsArea,
  projectsArea,
  meetingsArea,
  assistantArea,
  accountArea,
];
