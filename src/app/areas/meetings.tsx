import type { ReactElement, ReactNode } from 'react';
import { useMeetingReminders } from '@/entities/meeting';
import { callingModule } from '@/features/calling';
import { CallScreen } from '@/pages/call';
import { MeetingScreen } from '@/pages/meeting';
import { MeetingFormScreen, MeetingInviteesScreen } from '@/pages/meeting-form';
import { CallHost } from '@/widgets/call-bar';
import type { Area } from './area';

function MeetingsWrapper({ children }: { children: ReactNode }): ReactElement {
  useMeetingReminders();
  return <CallHost>{children}</CallHost>;
}

export const meetingsArea: Area = {
  screens: {
    Call: CallScreen,
    Meeting: MeetingScreen,
    MeetingForm: MeetingFormScreen,
    MeetingInvitees: MeetingInviteesScreen,
  },
  modules: [callingModule],
  Wrapper: MeetingsWrapper,
};
