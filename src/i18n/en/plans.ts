export const plans = {
  refusals: {
    needsPaidPlan: 'This comes with the Gold and Diamond plans.',
    purchasesUnavailable:
      'Purchases aren’t available in this version of the app.',
    purchaseFailed:
      'The store couldn’t complete the purchase. Check your payment method there and try again.',
    purchasePending:
      'The store is waiting for your payment. Your plan starts once it arrives.',
    storeUnreachable: 'The store isn’t answering. Try again in a few minutes.',
    unknownPurchase: 'The store has no record of this purchase.',
    otherAccount:
      'This purchase belongs to another Caserito account. Sign in with that one to use it.',
    testPurchase: 'This is a test purchase, so it doesn’t start a plan.',
    alreadyPromoted: '{{name}} already has a promotion. End that one first.',
    endsBeforeStart: 'The last day can’t be before the first.',
    endsInThePast: 'That last day has already passed where your business is.',
    endsTooLate: 'Choose a last day within the next {{days}} days.',
    discountedToNothing: 'That discount would bring the price down to zero.',
  },
  title: 'Plans',
  see: 'See the plans',
  yours: 'Your plan',
  current: 'Current plan',
  unlimitedUsage_one: '{{used}} product, with no limit',
  unlimitedUsage_other: '{{used}} products, with no limit',
  renews: 'Renews on {{date}}',
  ends: 'Ends on {{date}}, and won’t renew',
  inGrace:
    'The store hasn’t confirmed your renewal. Your plan holds until {{date}}.',
  price: {
    none: 'No charge',
    month: '{{price}} a month',
    year: '{{price}} a year',
  },
  benefits: {
    products: 'Up to {{limit}} products',
    unlimited: 'Unlimited products',
    selling: 'Requests, messages and your own exchange rate',
    basicDashboard: 'Sales and top products for up to 30 days',
    promotions: 'Promotions, shown under Offers',
    views: 'Product views and conversion rate',
    history: '12 months of figures, against the period before',
    placement: 'First on the map and in search',
    allOfGold: 'Everything in Gold',
  },
  subscribe: 'Subscribe to {{plan}}',
  restore: 'Restore purchases',
  smallPrint:
    'A plan is charged to your store account, and renews at the price shown until you cancel it there, at least 24 hours before the period ends. When it ends you go back to Free: promotions stop, and published products beyond {{limit}} become drafts, oldest first. Nothing is deleted. If the store can’t confirm a renewal, your plan holds for {{hours}} hours.',
  links: {
    cancel: 'Manage or cancel in the store',
    terms: 'Terms of use',
    privacy: 'Privacy policy',
  },
  offline: 'Changing your plan needs a connection.',
  unchecked:
    'Your purchase is saved but not yet confirmed. Don’t buy again: it completes by itself when you reconnect or reopen the app.',
  otherStore:
    'Your plan renews through another app store. To avoid paying twice, change it there, or cancel it there first.',
  stepDown: {
    title: 'Change to {{plan}}?',
    body_one:
      'When it starts, your oldest published product will become a draft.',
    body_other:
      'When it starts, your {{products}} oldest published products will become drafts.',
    confirm: 'Change plan',
  },
  outcome: {
    started: 'You’re on {{plan}}',
    deferred: '{{plan}} starts on {{date}}',
    cancelled: 'Purchase cancelled. Nothing was charged.',
    expired: 'That subscription has already expired.',
    restored: 'Your {{plan}} plan is restored',
    nothingToRestore: 'This store account has no active plan.',
  },
  change: {
    now: 'Your {{from}} plan ended, and you’re now on {{to}}.',
    earlier: 'You were on {{to}} for a while.',
    unpublished_one:
      'Your oldest product was unpublished, and is kept as a draft.',
    unpublished_other:
      'Your {{total}} oldest products were unpublished, and are kept as drafts.',
    promotionsEnded_one: '{{total}} promotion ended.',
    promotionsEnded_other: '{{total}} promotions ended.',
    dismiss: 'Got it',
  },
};
