export type AccountRoutes = {
  Settings: undefined;
  ChangePassword: undefined;
  Devices: undefined;
  Licenses: undefined;
  Announcements: undefined;
  Announcement: { announcementId: string };
};
