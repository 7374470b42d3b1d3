export type AccountRoutes = {
  Settings: undefined;
  Announcement: { announcementId: string };
};
