export const lists = {
  refusals: {
    tooManyLists: 'You can keep up to {{max}} lists. Delete one to make room.',
    tooManyItems:
      'A list holds up to {{max}} items. Start another list for the rest.',
    tooManyItemsInAll:
      'Your lists hold up to {{max}} items in all. Delete an old list to make room.',
    listGone: 'This list was deleted.',
    itemGone: 'This item was deleted on another phone.',
    noName: 'Say what to buy, as in “2 kg rice”.',
    unreadable:
      'The lists saved on this phone couldn’t be read. Nothing was erased.',
  },
};
