export const basket = {
  title: 'Best basket',
  compared_one:
    'Compared {{count}} supplier, in whole packs at today’s prices.',
  compared_other:
    'Compared {{count}} suppliers, in whole packs at today’s prices.',
  stops_one: '{{count}} stop',
  stops_other: '{{count}} stops',
  found: '{{found}} of {{count}} found',
  saves_one: 'Saves {{amount}} on {{count}} priced item',
  saves_other: 'Saves {{amount}} on {{count}} priced items',
  costsMore_one: '{{amount}} more on {{count}} priced item',
  costsMore_other: '{{amount}} more on {{count}} priced items',
  use: 'Use this basket',
  applied: 'Your list now has this basket',
  missing: 'Not in this basket',
  why: {
    leftOut: 'Left out by you',
    elsewhere: 'Sold elsewhere. Order it in a second basket.',
    short: 'Not enough stock, or no rate for its price',
    unsure: 'No sure match. Tap to choose.',
    none: 'Not found nearby',
    otherMeasure:
      'Not sold by that measure. Change or remove its amount in your list.',
  },
  pinned: 'Pinned',
  pinHint: 'Pick one to pin it. Your list remembers the choice.',
  matches: 'Matches',
  mentions: 'May be something else',
  noOffers:
    'None of the compared suppliers has enough of this. Try another word for it in your list.',
  leaveOut: 'Leave out',
  automatic: 'Choose for me',
  nothing: 'Nothing left to buy',
  nothingBody:
    'Best basket looks for the items that aren’t bought or requested yet.',
  backToList: 'Back to the list',
};
