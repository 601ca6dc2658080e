export const CHECKLIST_RUNS_MIGRATION = ``;
