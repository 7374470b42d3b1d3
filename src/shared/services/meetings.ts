export type MeetingsServices = object;
