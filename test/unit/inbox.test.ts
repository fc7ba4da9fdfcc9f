import {countSeen} from '../../models/messages/inbox';

const latest = [
  {senderId: 'supplier', sentAt: 3000.5},
  {senderId: 'buyer', sentAt: 2000.5},
  {senderId: 'supplier', sentAt: 1000.5},
];
const summary = (fromSupplier, lastSentAt) => ({
  buyerId: 'buyer',
  fromSupplier,
  lastSentAt,
});

test.each([
  ['missing', undefined],
  ['behind', summary(1, 1000)],
  ['up to date', summary(2, 3000)],
])(
  'each message on screen counts as read once when the summary is %s',
  (_, thread) => {
    expect(countSeen(thread, latest, 'buyer')).toBe(2);
  },
);
