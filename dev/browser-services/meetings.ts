import type { MeetingsServices } from '@/shared/services';

export function createBrowserMeetingsServices(): MeetingsServices {
  return {};
}
