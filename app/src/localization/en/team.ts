export const team = {
  kinds: {
    protocol: { singular: 'Protocol', plural: 'Protocols' },
    policy: { singular: 'Policy', plural: 'Policies' },
    equipment: { singular: 'Equipment list', plural: 'Equipment' },
    checklist: { singular: 'Checklist', plural: 'Checklists' },
    schedule: { singular: 'Schedule', plural: 'Schedules' },
    knowledge: { singular: 'Article', plural: 'Knowledge base' },
  },
} as const;
