export const billing = {
  title: 'Plans and credits',
  credits_one: '{{count, number}} credit',
  credits_other: '{{count, number}} credits',
  costs:
    'A message costs {{chat}} credit and a scan costs {{ocr}}. Everything you enter by hand is always free.',
  outOfCredits: 'You are out of credits',
  plansTitle: 'Plans',
  packsTitle: 'Top-ups',
  plans: { free: 'Free', pro: 'Pro', ultra: 'Ultra' },
  currentPlan: 'Current plan',
  monthlyCredits: '{{credits, number}} credits a month',
  scanPriority: 'Your scans go first',
  packBenefits: 'They never expire',
  monthlyPrice: '{{price}}/mo',
  buy: 'Buy {{product}} for {{price}}',
  restore: 'Restore purchases',
  storeUnavailable:
    'Purchases are not available yet. Your plan’s credits renew at the start of each month.',
  offline: 'Purchases need a connection.',
  outcomes: {
    purchased: 'Thank you! Your credits are ready.',
    restored: 'Your purchases are restored',
    nothingToRestore: 'There are no purchases to restore',
    failed: 'The purchase did not go through, and you were not charged. Please try again.',
    unverified: 'Your purchase could not be confirmed. Tap Restore purchases to try again.',
  },
} as const;
