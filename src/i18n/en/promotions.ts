export const promotions = {
  title: 'Promotions',
  new: 'New promotion',
  empty: 'No promotions yet',
  locked: 'Promotions come with Gold and Diamond',
  pitch:
    'Discount a product for the days you choose. Buyers see the old price struck through, and find it under Offers.',
  phase: {
    running: 'Running',
    scheduled: 'Scheduled',
    ended: 'Ended',
  },
  endedBy: {
    supplier: 'You ended it on {{date}}',
    plan: 'Ended with your plan on {{date}}',
    deletion: 'The product was deleted on {{date}}',
  },
  onDraft:
    'This product is a draft, so buyers won’t see it until you publish it.',
  product: 'Product',
  discount: 'Discount',
  firstDay: 'First day',
  lastDay: 'Last day',
  daysHint:
    'It runs until midnight at the end of this day, where your business is.',
  save: 'Save promotion',
  saved: 'Promotion saved',
  chooser: {
    title: 'Choose a product',
    taken: 'Already has a promotion',
    noMatch: 'No product matches.',
    noProducts: 'Add a product to your catalog first.',
    more: 'Search to find any other.',
  },
  end: {
    action: 'End now',
    title: 'End this promotion?',
    body: '{{name}} will sell at its usual price. Requests already sent keep their discount.',
    confirm: 'End promotion',
    keep: 'Keep it',
    done: 'Promotion ended',
  },
};
