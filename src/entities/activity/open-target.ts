import { navigationRef } from '@/shared/navigation';
import type { NotificationTarget } from '@/shared/services';

/** Opens the subject of an Activity item or a notification. Its screen says so if the subject is gone. */
export function openTarget({ refType, refId, sequence }: NotificationTarget): void {
  switch (refType) {
    case 'announcement':
      return navigationRef.navigate('Announcement', { announcementId: refId });
    case 'conversation':
      return navigationRef.navigate('Conversation', { conversationId: refId, sequence });
    case 'document':
      return navigationRef.navigate('Document', { documentId: refId });
    case 'meeting':
      return navigationRef.navigate('Meeting', { meetingId: refId });
    case 'task':
      return navigationRef.navigate('Task', { taskId: refId });
    case 'timesheet':
      return navigationRef.navigate('TimesheetReview', { timesheetId: refId });
    case 'timer':
      return navigationRef.navigate(
        'Home',
        { screen: 'Projects', params: { segment: 'timesheet' } },
        { pop: true },
      );
    default:
      // A newer server can send a type that this version of the app does not know.
      return navigationRef.navigate('Home', { screen: 'Activity' }, { pop: true });
  }
}
