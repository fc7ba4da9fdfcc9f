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
    centreIsFar:
      'The map will show you at the centre of {{place}}, {{distance}} from {{city}}. If that’s the wrong place, add your city to the address or set your exact spot.',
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
  },
};
