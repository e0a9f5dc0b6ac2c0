export const lock = {
  title: 'Homnay is locked',
  message: 'Use your face, fingerprint or passcode to continue.',
  failed: 'That did not work. Try again, or use your passcode.',
  unlock: 'Unlock',
  prompt: 'Unlock Homnay',
  usePasscode: 'Use passcode',
  setting: 'App lock',
  settingHint: 'Asks for your face or fingerprint at launch and after a minute away',
  notEnrolled: 'Set up face or fingerprint recognition in your phone’s settings first',
} as const;
