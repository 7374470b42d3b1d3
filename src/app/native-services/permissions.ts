import { Platform } from 'react-native';
import { check, openSettings, PERMISSIONS, request, type Permission } from 'react-native-permissions';
import type { PermissionName, Permissions, PermissionStatus } from '@/shared/services';

const NATIVE_PERMISSIONS: Record<PermissionName, Permission> =
  Platform.OS === 'ios'
    ? { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE }
    : { camera: PERMISSIONS.ANDROID.CAMERA, microphone: PERMISSIONS.ANDROID.RECORD_AUDIO };

function convertStatus(status: string): PermissionStatus {
  return status === 'granted' || status === 'denied' ? status : 'blocked';
}

export const permissions: Permissions = {
  check: async name => convertStatus(await check(NATIVE_PERMISSIONS[name])),
  request: async name => convertStatus(await request(NATIVE_PERMISSIONS[name])),
  openSettings: () => openSettings('application'),
};
