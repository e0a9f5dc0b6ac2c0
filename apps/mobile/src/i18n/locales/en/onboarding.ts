export const onboarding = {
  welcome: {
    title: 'Welcome to Homnay',
    headline: 'Snap a receipt, or just say it.',
    tagline: 'Your money, water, plans and days together, in one chat.',
    language: 'Language',
    free: 'Free to start. No payment card needed.',
  },
  signIn: {
    title: 'Sign in',
    explanation:
      'We will e-mail you a link. There is no password, and new accounts start here too.',
    email: 'E-mail',
    sendLink: 'Send link',
    rateLimited: 'Too many links were requested. Use the latest one, or try again in 15 minutes.',
    expired: 'Please sign in again. Everything on this phone is still here.',
    accountDeleted: 'Your account and its data have been deleted.',
  },
  checkMail: {
    title: 'Check your mail',
    explanation: 'We sent a link to {{email}}. Open it on this phone within 15 minutes.',
    resend: 'Resend link',
    resent: 'A new link is on its way',
    changeEmail: 'Use another address',
    verifying: 'Signing you in',
    linkExpired:
      'Link expired. It was already used, is too old or is for another address. Send a new one.',
  },
  restore: {
    title: 'Loading your data',
    failed: 'Your data could not be loaded',
  },
  step: 'Step {{stepNumber}} of {{stepCount}}',
  profile: {
    title: 'About you',
    explanation: 'This sets your water goal, reminder hours and totals. You can change it later.',
  },
  notifications: {
    title: 'Reminders',
    heading: 'Get a nudge at the right time',
    explanation:
      'Homnay can remind you to drink, and tell you about events, anniversaries and budgets.',
    allow: 'Allow notifications',
    skip: 'Skip',
  },
  consents: {
    title: 'Your privacy',
    explanation: 'Both are off until you turn them on. You can change them in Settings.',
    finish: 'Get started',
  },
} as const;
