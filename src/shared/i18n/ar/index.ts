import activity from './activity.json';
import assistant from './assistant.json';
import chat from './chat.json';
import common from './common.json';
import documents from './documents.json';
import lock from './lock.json';
import media from './media.json';
import meetings from './meetings.json';
import projects from './projects.json';
import settings from './settings.json';
import signIn from './sign-in.json';

export const ar = {
  activity,
  assistant,
  chat,
  common,
  documents,
  lock,
  media,
  meetings,
  projects,
  settings,
  signIn,
};
