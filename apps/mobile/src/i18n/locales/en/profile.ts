export const profile = {
  weight: 'Weight',
  weightUnit: 'kg',
  weightHint: 'Optional. It sets your daily water goal.',
  weightRange: 'Enter between {{min}} and {{max}} kg',
  activity: 'Activity level',
  activityLevels: { low: 'Low', medium: 'Medium', high: 'High' },
  wakeTime: 'Wake time',
  sleepTime: 'Sleep time',
  baseCurrency: 'Base currency',
  consents: {
    ai: {
      title: 'AI processing',
      description:
        'Needed for the chat and for scanning. Your messages, photos and the names of your wallets and categories go to the Homnay server. Messages and names may go on to the language model it uses. Voice goes to your phone’s speech service.',
    },
    diagnostics: {
      title: 'Crash reports',
      description:
        'If the app crashes or hits an error, the place in the code and the app’s version go to the Homnay server. Your messages, amounts and photos never do.',
    },
  },
} as const;
