import type { AuthenticationResult, Biometrics, Observable } from '../../../apps/mobile/src/native';
import type { DeviceSettings } from './settings';
import { showSystemDialog } from './systemDialog';

export function createBiometrics(settings: Observable<DeviceSettings>): Biometrics {
  return {
    isEnrolled: () => Promise.resolve(settings.getValue().biometrics !== 'notEnrolled'),
    authenticateUser: async ({ message, cancelLabel }) => {
      const mode = settings.getValue().biometrics;
      if (mode !== 'prompt' && mode !== 'notEnrolled') return mode;
      return showSystemDialog<AuthenticationResult>({
        title: 'Biometric prompt',
        content: message,
        buttons: [
          { label: mode === 'prompt' ? 'Matching face' : 'Correct passcode', result: 'success' },
          { label: 'No match', result: 'failed' },
          { label: cancelLabel, result: 'cancelled' },
        ],
        dismissResult: 'cancelled',
      });
    },
  };
}
