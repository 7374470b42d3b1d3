import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { PROFILE_QUERY_KEY, useAccount, useProfile, type Account } from '@/entities/account';
import { deleteLocalFile, importFile, uploadFile } from '@/entities/file';
import { ensurePermission } from '@/entities/permission';
import { Avatar } from '@/entities/user';
import { deleteAvatar, uploadAvatar } from '@/shared/api';
import type { TemporaryFile } from '@/shared/services';
import { createThemedStyles, useColors } from '@/shared/theme';
import { Icon, showMenu, Touchable, type MenuAction } from '@/shared/ui';

/** `photo` is undefined if the user has cancelled the picker. */
async function uploadPhoto(account: Account, photo: TemporaryFile | undefined): Promise<void> {
  if (!photo) {
    return;
  }
  const file = await importFile(account, photo);
  try {
    await uploadFile(account, file, {}, (part, options) =>
      uploadAvatar({ ...options, body: { file: part } }),
    );
  } finally {
    await deleteLocalFile(account, file);
  }
}

export function ProfilePhoto(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const account = useAccount();
  const { services, queryClient } = account;
  const profile = useProfile();
  const change = useMutation({
    mutationFn: (changePhoto: () => Promise<unknown>) => changePhoto(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY }),
  });

  async function takePhoto(): Promise<void> {
    if (await ensurePermission(services, 'camera')) {
      await uploadPhoto(account, (await services.pickers.takePhoto())[0]);
    }
  }

  async function choosePhoto(): Promise<void> {
    await uploadPhoto(account, (await services.pickers.pickPhotos(1))[0]);
  }

  const actions: MenuAction[] = [
    { label: t('settings.photo.camera'), icon: 'camera', onPress: () => change.mutate(takePhoto) },
    { label: t('settings.photo.library'), icon: 'image', onPress: () => change.mutate(choosePhoto) },
  ];
  if (profile.avatarUrl) {
    const onPress = (): void => change.mutate(() => deleteAvatar());
    actions.push({ label: t('settings.photo.remove'), icon: 'trash', isDestructive: true, onPress });
  }

  return (
    <Touchable
      aria-label={t('settings.photo.change')}
      aria-busy={change.isPending}
      onPress={() => !change.isPending && showMenu(actions)}
    >
      <Avatar user={profile} size={64} />
      <View style={styles.badge}>
        {change.isPending ? (
          <ActivityIndicator aria-hidden color={colors.background} />
        ) : (
          <Icon name="camera" size={16} color="background" />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  badge: {
    position: 'absolute',
    end: -6,
    bottom: -4,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 14,
    borderColor: colors.background,
    backgroundColor: colors.foreground,
  },
}));
