import ReactNativeBiometrics from 'react-native-biometrics';

import type { Biometrics } from '../biometrics';

export const biometrics: Biometrics = {
  isEnrolled: async () => {
    // With allowDeviceCredentials, a passcode alone would count as available.
    const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: false });
    return (await sensor.isSensorAvailable()).available;
  },
  authenticateUser: async ({ message, cancelLabel, passcodeLabel }) => {
    const sensor = new ReactNativeBiometrics({ allowDeviceCredentials: true });
    try {
      const { success } = await sensor.simplePrompt({
        promptMessage: message,
        cancelButtonText: cancelLabel,
        fallbackPromptMessage: passcodeLabel,
      });
      return success ? 'success' : 'cancelled';
    } catch {
      // The library rejects on a lockout, and when the system interrupts the prompt.
      return 'failed';
    }
  },
};
