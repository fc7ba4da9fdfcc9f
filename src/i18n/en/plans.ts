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
};
