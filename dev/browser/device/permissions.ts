import type {
  DevicePermission,
  LifecycleState,
  MutableObservable,
  Permissions,
  PermissionStatus,
} from '../../../apps/mobile/src/native';
import type { DeviceSettings } from './settings';
import type { PersistentState } from './storage';
import { showSystemDialog } from './systemDialog';

export async function requestPermission(
  settings: PersistentState<DeviceSettings>,
  permission: DevicePermission | 'notifications'
): Promise<PermissionStatus> {
  if (settings.getValue()[permission] === 'undetermined') {
    const status = await showSystemDialog<PermissionStatus>({
      title: 'Permission request',
      content: `Homnay asks for the ${permission} permission.`,
      buttons: [
        { label: 'Allow', result: 'granted' },
        { label: 'Don’t allow', result: 'denied' },
      ],
      dismissResult: 'denied',
    });
    settings.updateValue({ [permission]: status });
  }
  return settings.getValue()[permission];
}

export function createPermissions(
  settings: PersistentState<DeviceSettings>,
  lifecycle: MutableObservable<LifecycleState>
): Permissions {
  async function openSettings(): Promise<void> {
    lifecycle.setValue('background');
    const result = await showSystemDialog({
      title: 'System settings',
      content: 'A phone would show the permissions of Homnay here.',
      buttons: [
        { label: 'Grant all', result: 'grant' },
        { label: 'Back to Homnay', result: 'close' },
      ],
      dismissResult: 'close',
    });
    if (result === 'grant') {
      settings.updateValue({ camera: 'granted', microphone: 'granted', notifications: 'granted' });
    }
    lifecycle.setValue('active');
  }

  return {
    requestPermission: permission => requestPermission(settings, permission),
    openSettings,
  };
}
