import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeOutcome, useCallManager, type CallOutcome, type CallSubject } from '@/features/calling';
import { useAppNavigation } from '@/shared/navigation';
import { useServices } from '@/shared/services';
import { Button, EmptyState, Screen, Text } from '@/shared/ui';
import { PeerPortrait } from './PeerPortrait';

type OutcomeViewProps = { subject: CallSubject; outcome: CallOutcome };

function getIllustration({ type }: CallOutcome): ComponentProps<typeof EmptyState>['illustration'] {
  switch (type) {
    case 'microphoneDenied':
    case 'microphoneUnavailable':
      return 'music-microphone-off';
    case 'meetingCancelled':
      return 'interface-essential-calendar-date';
    case 'disconnected':
      return 'interface-essential-wifi-signal';
    default:
      return 'interface-essential-alert-triangle-1';
  }
}

export function OutcomeView({ subject, outcome }: OutcomeViewProps): ReactElement {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const navigation = useAppNavigation();
  const callManager = useCallManager();
  const { title, message } = describeOutcome(outcome);
  const isDenied = outcome.type === 'microphoneDenied';
  const isMicrophoneProblem = isDenied || outcome.type === 'microphoneUnavailable';
  return (
    <Screen layout="form" offlineMessage={t('meetings.call.offline')}>
      {subject.type === 'call' && !isMicrophoneProblem ? (
        <PeerPortrait peer={subject.peer}>
          <Text role="alert" variant="title" align="center">
            {title}
          </Text>
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        </PeerPortrait>
      ) : (
        <EmptyState illustration={getIllustration(outcome)} title={title} message={message} />
      )}
      <View style={styles.actions}>
        {isDenied && <Button label={t('common.openSettings')} onPress={() => permissions.openSettings()} />}
        {outcome.type !== 'meetingCancelled' && (
          <Button
            variant={isDenied ? 'outline' : 'primary'}
            icon={subject.type === 'call' ? 'phone' : 'reload'}
            label={t(subject.type === 'call' ? 'meetings.call.callAgain' : 'meetings.call.joinAgain')}
            onPress={() => callManager.retry(subject)}
          />
        )}
        <Button variant="plain" label={t('common.close')} onPress={() => navigation.goBack()} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 8 },
});
