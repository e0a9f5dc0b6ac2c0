export const reminders = {
  permission: { message: 'Allow notifications to get your reminders.', allow: 'Allow' },
  water: { title: 'Time for some water', body: 'A glass now brings you closer to your goal.' },
  anniversary: {
    title: 'Happy anniversary',
    body_one: 'You and {{partnerName}} have been together for {{count}} year.',
    body_other: 'You and {{partnerName}} have been together for {{count}} years.',
  },
  dayMark: {
    title: 'A day to celebrate',
    body: 'Today is day {{count, number}} for you and {{partnerName}}.',
  },
  refresh: {
    title: 'Keep your reminders coming',
    body: 'Open Homnay to see what is due and set up your next reminders.',
  },
} as const;
