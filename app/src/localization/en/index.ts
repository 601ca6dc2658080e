import { ask } from './ask';
import { auth } from './auth';
import { caseImport } from './caseImport';
import { certification } from './certification';
import { common } from './common';
import { errors } from './errors';
import { files } from './files';
import { guidelines } from './guidelines';
import { history } from './history';
import { logbook } from './logbook';
import { notes } from './notes';
import { report } from './report';
import { settings } from './settings';
import { sharedItem } from './sharedItem';
import { sources } from './sources';
import { team } from './team';
import { voice } from './voice';

export const en = {
  ask,
  auth,
  caseImport,
  certification,
  common,
  errors,
  files,
  guidelines,
  history,
  logbook,
  notes,
  report,
  settings,
  sharedItem,
  sources,
  team,
  voice,
};
