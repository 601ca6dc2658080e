import { describe, expect, it } from 'vitest';
import { parseColumn } from '../testing/parseText';

describe('cell values', () => {
  it.each(['95', '95.0', '95 min', "95'", '1:35', '01:35:00', '1h 35m', '1h35', '1 hr 35 mins', '0.065972'])(
    'parses the duration %j as 95 minutes',
    (cell) => {
      expect(parseColumn('Bypass Time', cell).cases[0].cpbMinutes).toBe(95);
    },
  );

  it.each([
    ['CPB (hours)', '1,5', { cpbMinutes: 90 }],
    ['CPBHours', '2', { cpbMinutes: 120 }],
    ['Duration of bypass (hrs)', '2', { cpbMinutes: 120 }],
    ['CPB (hours)', '95 min', { cpbMinutes: 95 }],
    ['CPB (h:mm)', '1:35', { cpbMinutes: 95 }],
    ['CPB (sec)', '5700', { cpbMinutes: 95 }],
    ['DHCA (mm:ss)', '18:00', { circArrestMinutes: 18 }],
    ['DHCA (mm:ss)', '18:40', { circArrestMinutes: 19 }],
    ['CPB', '60 + 35', { cpbMinutes: 95 }],
    ['CPB', '1,200', { cpbMinutes: 1200 }],
    ['CPB', 'N/A', { cpbMinutes: null }],
    ['XC', '0', { crossClampMinutes: 0 }],
    ['DHCA', 'none', { circArrestMinutes: null }],
    ['Temp', '28,5', { lowestTempC: 28.5 }],
    ['Temp', '28.5 °C', { lowestTempC: 28.5 }],
    ['Temp', '82.4F', { lowestTempC: 28 }],
    ['Temp (°F)', '89.6', { lowestTempC: 32 }],
    ['Temp (ºF)', '89.6', { lowestTempC: 32 }],
    ['Temp (°F)', '32 C', { lowestTempC: 32 }],
    ['Type', 'V-A ECMO', { procedureType: 'ECMO_VA' }],
    ['Type', 'ECMO (VV)', { procedureType: 'ECMO_VV' }],
    ['Type', 'LVAD', { procedureType: 'VAD' }],
    ['Type', 'Cell Saver', { procedureType: 'other', operationName: 'Cell Saver' }],
    ['Type', 'CPB standby', { procedureType: 'other', operationName: 'CPB standby' }],
    ['Type', 'Impella 5.5', { procedureType: 'VAD', operationName: 'Impella 5.5' }],
    ['Mode', 'VV', { procedureType: 'ECMO_VV', operationName: null }],
    ['Role', 'Observer', { role: 'student', isObserved: true }],
    ['Role', 'Supervised', { role: 'student', isObserved: false }],
    ['Role', 'N+1', { role: 'assist' }],
    ['Primary/Observed', 'Observed', { isObserved: true }],
    ['Primary/Observed', 'Primary', { isObserved: false }],
    ['Role', '1st Assist', { role: 'assist' }],
    ['Peds', 'x', { isPediatric: true }],
    ['Adult/Peds', 'Adult', { isPediatric: false }],
    ['Observed (Y/N)', 'Y', { isObserved: true }],
    ['Credit', 'SCPA', { activityCredit: 'secondary' }],
    ['Cardioplegia', 'n/a', { cardioplegia: null }],
    ['Cardioplegia', ' None ', { cardioplegia: 'None' }],
  ])('under %j parses %j as %j', (header, cell, expected) => {
    expect(parseColumn(header, cell).cases).toMatchObject([expected]);
  });

  it.each([
    ['CPB', '95.5', 'cpbMinutes', 'minutes_invalid'],
    ['CPB', '1:35:20', 'cpbMinutes', 'minutes_invalid'],
    ['CPB', '1:75', 'cpbMinutes', 'minutes_invalid'],
    ['CPB', '60/35', 'cpbMinutes', 'minutes_invalid'],
    ['CPB', '-5', 'cpbMinutes', 'minutes_invalid'],
    ['CPB', '1441', 'cpbMinutes', 'minutes_invalid'],
    ['CPB', '1.000', 'cpbMinutes', 'number_ambiguous'],
    ['Temp', '89.6', 'lowestTempC', 'temperature_invalid'],
    ['Temp', '28-32', 'lowestTempC', 'temperature_invalid'],
    ['Type', 'Dialysis', 'procedureType', 'procedure_type_unknown'],
    ['Role', 'Chief', 'role', 'role_unknown'],
    ['Peds', 'maybe', 'isPediatric', 'flag_invalid'],
    ['Credit', 'half', 'activityCredit', 'credit_unknown'],
    ['Case #', 'MRN1234567', 'caseRef', 'record_number'],
    ['Case #', 'x'.repeat(41), 'caseRef', 'text_too_long'],
  ])('under %j rejects %j', (header, value, field, code) => {
    expect(parseColumn(header, value).rowErrors).toEqual([{ rowNumber: 2, field, value, code }]);
  });
});
