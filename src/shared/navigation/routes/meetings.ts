export type MeetingsRoutes = {
  Meeting: { meetingId: string };
};
