export const messages = {
  title: 'Messages',
  open_one: 'Messages, {{count}} unread',
  open_other: 'Messages, {{count}} unread',
  unread_one: '{{count}} new',
  unread_other: '{{count}} new',
  ownPreview: 'You: {{text}}',
  empty: 'No messages yet',
  emptyBody: {
    buyer:
      'Ask a supplier about stock, prices or delivery from the map, a product or a request.',
    supplier:
      'Buyers’ questions arrive here. You can write to a buyer from their request.',
  },
  emptyAction: {
    buyer: 'Find a supplier',
    supplier: 'See requests',
  },
  start: 'Start the conversation',
  startBody: 'Ask about stock, prices or delivery.',
  write: 'Write a message',
  send: 'Send',
  keptOffline: 'You’re offline. Your text is kept until you can send it.',
  sending: 'Sending…',
  waiting: 'Will be sent when you’re back online',
  notSent: 'Not sent',
  today: 'Today',
  yesterday: 'Yesterday',
  block: {
    action: 'Block',
    title: 'Block {{name}}?',
    body: 'Neither of you will be able to send the other messages or new requests. You can undo it here.',
    notice:
      'You blocked {{name}}. No messages or new requests pass between you.',
    undo: 'Unblock',
  },
  report: {
    action: 'Report',
    title: 'Report {{name}}',
    cause: 'What happened?',
    causes: {
      spam: 'Spam',
      abuse: 'Abuse or threats',
      fraud: 'Scam or fraud',
      other: 'Something else',
    },
    note: 'Details (optional)',
    noteHint:
      'The latest messages go with your report. They aren’t told who reported them.',
    alsoBlock: 'Block them too',
    send: 'Send report',
    sent: 'Report sent. Thank you.',
  },
  refusals: {
    notDelivered:
      'One of you has blocked the other, or their account is closed.',
  },
  deleteUnsent: 'Delete this unsent message?',
};
