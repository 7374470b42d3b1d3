import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listDevices, signOutDevice, signOutOtherDevices, unwrapData, type Device } from '@/shared/api';
import { useFormatters } from '@/shared/i18n';
import { GUTTER } from '@/shared/theme';
import {
  Button,
  confirmAction,
  IconButton,
  ListRow,
  QueryList,
  Screen,
  ScreenHeader,
  showToast,
  Text,
  Tile,
} from '@/shared/ui';

export function DevicesScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatRecentTime } = useFormatters();
  const query = useQuery({
    queryKey: ['account', 'devices'],
    queryFn: () => unwrapData(listDevices()),
    staleTime: 0,
  });
  const revocation = useMutation({
    mutationFn: (device: Device | null) =>
      device ? signOutDevice({ path: { device_id: device.id } }) : signOutOtherDevices(),
    async onSuccess() {
      await query.refetch();
      showToast(t('settings.devices.signedOut'));
    },
  });
  const devices = [...(query.data?.items ?? [])].sort(
    (first, second) => Number(second.isCurrent) - Number(first.isCurrent),
  );
  const getName = (device: Device): string => device.name || t('settings.devices.unnamed');

  /** `null` stands for every other device. */
  async function confirmSignOut(device: Device | null): Promise<void> {
    const isConfirmed = await confirmAction({
      title: device
        ? t('settings.devices.confirmOne', { name: getName(device) })
        : t('settings.devices.confirmAll'),
      message: t('settings.devices.consequence'),
      confirmLabel: t('settings.signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      revocation.mutate(device);
    }
  }

  function renderDevice({ item: device }: { item: Device }): ReactElement {
    const signOutButton = (
      <IconButton
        icon="logout"
        variant="outline"
        label={t('settings.devices.signOutOne', { name: getName(device) })}
        isDisabled={revocation.isPending}
        onPress={() => confirmSignOut(device)}
      />
    );
    return (
      <ListRow
        leading={<Tile icon="smartphone" />}
        title={getName(device)}
        subtitle={
          device.isCurrent
            ? t('settings.devices.current')
            : t('settings.devices.lastActive', { time: formatRecentTime(device.lastActiveAt) })
        }
        trailing={!device.isCurrent && signOutButton}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('settings.devices.title')} />}>
      <QueryList
        query={query}
        items={devices}
        keyExtractor={device => device.id}
        renderItem={renderDevice}
        empty={null}
        ListHeaderComponent={
          <Text color="textSecondary" style={styles.block}>
            {t('settings.devices.message')}
          </Text>
        }
        ListFooterComponent={
          devices.length > 1 ? (
            <Button
              variant="danger"
              label={t('settings.devices.signOutAll')}
              isBusy={revocation.isPending}
              onPress={() => confirmSignOut(null)}
              style={styles.block}
            />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  block: { marginHorizontal: GUTTER, marginVertical: 12 },
});
