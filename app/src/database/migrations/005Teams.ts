export const TEAMS_MIGRATION = ``;
