export const history = {
  title: 'History',
  search: 'Search chats',
  chatCount_one: '{{count}} chat',
  chatCount_other: '{{count}} chats',
  partialChatCount: '{{count}}+ chats',
  pastWeek: 'Past week',
  empty: {
    title: 'No chats yet',
    hint: 'Everything you ask is saved here.',
    action: 'Ask a question',
  },
  rename: { title: 'Rename chat', fieldLabel: 'Title' },
  deletion: {
    title: 'Delete this chat?',
    message: '“{{title}}” and its answers will be deleted from all your devices.',
  },
} as const;
