export type AuthenticationResult = 'success' | 'cancelled' | 'failed';

export interface AuthenticationPrompt {
  message: string;
  cancelLabel: string;
  /** The button that iOS offers after a failed attempt, such as "Use passcode". */
  passcodeLabel: string;
}

export interface Biometrics {
  isEnrolled: () => Promise<boolean>;
  /** Falls back to the device passcode. Never rejects. */
  authenticateUser: (prompt: AuthenticationPrompt) => Promise<AuthenticationResult>;
}
