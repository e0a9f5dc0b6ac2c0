import { Platform } from 'react-native';
import { openSettings, PERMISSIONS, request, type Permission } from 'react-native-permissions';

import type { DevicePermission, Permissions } from '../permissions';

const SYSTEM_PERMISSIONS: Record<DevicePermission, Permission[]> =
  Platform.OS === 'ios'
    ? {
        camera: [PERMISSIONS.IOS.CAMERA],
        microphone: [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION],
      }
    : { camera: [PERMISSIONS.ANDROID.CAMERA], microphone: [PERMISSIONS.ANDROID.RECORD_AUDIO] };

export const permissions: Permissions = {
  requestPermission: async permission => {
    for (const systemPermission of SYSTEM_PERMISSIONS[permission]) {
      const status = await request(systemPermission);
      if (status === 'unavailable') return 'unavailable';
      if (status !== 'granted') return 'denied';
    }
    return 'granted';
  },
  openSettings: () => openSettings('application'),
};
