export const map = {
  address: {
    label: 'Address',
    placeholder: 'Street and number, district, city',
    hint: 'Include the district or town, so that buyers find you on the map.',
    which: 'Several places have that name. Choose yours, or add the city.',
    centreOnly:
      'The map will show you at the centre of {{place}}. Set your exact spot so that directions lead to your door.',
    pinned: 'Your pin is set. Directions lead to it.',
    pinIsFar:
      'Your pin is {{distance}} from {{place}}. Directions lead to the pin.',
    moveTo: 'Move it to {{place}}',
    unsure:
      'We can’t place this address for sure. Set a pin, or tap the match if it’s close to you.',
  },
  pin: {
    set: 'Set a pin on the map',
    move: 'Move the pin',
    title: 'Where is your business?',
    hint: 'Move the map until the pin is on your door.',
    confirm: 'Set the pin here',
  },
  locate: 'Use my location',
  cannotLocate: {
    refused: 'Caserito isn’t allowed to use your location.',
    unavailable:
      'Your phone couldn’t find its location. Check that location is on.',
    rough:
      'Your phone knows only roughly where it is. Allow precise location, step outside and try again.',
  },
  search: 'Search an address or district',
  noPlace:
    'We know towns and districts, but not streets. Add the town after a comma, or try one close by.',
  you: 'Your location',
  around: {
    you: 'Around your location',
    place: 'Around {{place}}',
    reading: 'Around {{place}}, until we find you',
    refused: 'Around {{place}}: location isn’t allowed',
    unavailable: 'Around {{place}}: location wasn’t found',
  },
  loading: 'Looking for suppliers…',
  notLoaded: 'The suppliers didn’t load',
  within_zero: 'No suppliers within {{km}} km',
  within_one: '1 supplier within {{km}} km',
  within_other: '{{shown}} suppliers within {{km}} km',
  atSpot: '{{shown}} suppliers at this spot',
  cluster: '{{count}} suppliers',
  showList: 'List',
  showMap: 'Map',
  widen: 'Try {{km}} km',
  empty: 'No suppliers here yet',
  emptyBody: 'Look further out, or search for another place.',
  detailsLater: 'Their phone and hours will show when you’re back online.',
  beside: 'near {{place}}',
  saved_zero: 'No saved suppliers here',
  saved_one: '1 saved supplier. There may be more',
  saved_other: '{{shown}} saved suppliers. There may be more',
};
