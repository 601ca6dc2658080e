export const report = {
  csv: { fileName: 'primed-logbook-{{date}}.csv', empty: 'There are no cases to export yet.' },
} as const;
