export type ListRefusal =
  | 'tooManyLists'
  | 'tooManyItems'
  | 'tooManyItemsInAll'
  | 'listGone'
  | 'itemGone'
  | 'noName'
  | 'unreadable';
