import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMeeting } from '@/entities/meeting';
import type { ScreenProps } from '@/shared/navigation';
import { QueryView, Screen, ScreenHeader } from '@/shared/ui';
import { MeetingContent } from './MeetingContent';

export function MeetingScreen({ route }: ScreenProps<'Meeting'>): ReactElement {
  const { t } = useTranslation();
  const query = useMeeting(route.params.meetingId);
  return (
    <Screen layout="scroll" header={<ScreenHeader title={t('meetings.detail.title')} />}>
      <QueryView query={query}>{meeting => <MeetingContent meeting={meeting} />}</QueryView>
    </Screen>
  );
}
