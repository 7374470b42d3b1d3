import { StackActions } from '@react-navigation/native';
import { navigationRef, type Routes } from '@/shared/navigation';
import type { NotificationTarget } from '@/shared/services';

/** `navigate` would reuse an open screen of the same name, and with it that screen's unsaved input. */
function pushScreen<Name extends keyof Routes>(name: Name, params: Routes[Name]): void {
  const route = navigationRef.getCurrentRoute();
  if (route?.name !== name || JSON.stringify(route.params) !== JSON.stringify(params)) {
    navigationRef.dispatch(StackActions.push(name, params));
  }
}

/** Opens the subject of an Activity item or a notification. Its screen says so if the subject is gone. */
export function openTarget({ refType, refId, sequence }: NotificationTarget): void {
  switch (refType) {
    case 'announcement':
      return pushScreen('Announcement', { announcementId: refId });
    case 'conversation':
      return pushScreen('Conversation', { conversationId: refId, sequence });
    case 'document':
      return pushScreen('Document', { documentId: refId });
    case 'meeting':
      return pushScreen('Meeting', { meetingId: refId });
    case 'task':
      return pushScreen('Task', { taskId: refId });
    case 'timesheet':
      return pushScreen('TimesheetReview', { timesheetId: refId });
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
