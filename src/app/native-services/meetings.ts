import type { MeetingsServices } from '@/shared/services';

export function createNativeMeetingsServices(): MeetingsServices {
  return {};
}
