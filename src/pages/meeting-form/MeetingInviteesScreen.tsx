import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDiscardGuard, type ScreenProps } from '@/shared/navigation';
import { GUTTER } from '@/shared/theme';
import { Button, Screen, ScreenHeader } from '@/shared/ui';
import { PeoplePicker } from '@/widgets/people-picker';

export function MeetingInviteesScreen({ route, navigation }: ScreenProps<'MeetingInvitees'>): ReactElement {
  const { t } = useTranslation();
  const [invitees, setInvitees] = useState(route.params.invitees);
  const allowLeaving = useDiscardGuard(invitees !== route.params.invitees);

  function returnInvitees(): void {
    allowLeaving();
    navigation.popTo('MeetingForm', { invitees }, { merge: true });
  }

  return (
    <Screen
      header={<ScreenHeader title={t('meetings.form.invitees')} subtitle={t('meetings.form.roomLimit')} />}
    >
      <PeoplePicker selectedUsers={invitees} onChange={setInvitees} />
      <Button label={t('common.done')} onPress={returnInvitees} style={styles.button} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: GUTTER, marginVertical: 12 },
});
