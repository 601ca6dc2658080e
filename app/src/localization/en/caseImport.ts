import type { CaseFileErrorCode, ColumnUnit, DateOrder, RowErrorCode } from '@primed/domain';

const SAVE_AS_CSV =
  'In Excel, choose File › Save As › CSV UTF‑8. In Numbers or Google Sheets, export it as CSV.';

export const caseImport = {
  title: 'Import cases',
  stages: { file: 'File', columns: 'Columns', preview: 'Review' },
  stageProgress: 'Step {{number}} of {{total}}: {{name}}',
  file: {
    heading: 'Bring in your spreadsheet',
    hint: 'Choose a CSV or TSV file with one case in each row, up to {{maxMegabytes}} MB and {{maxRowCount, number}} rows.',
    format: { title: 'Save it as CSV first', hint: SAVE_AS_CSV },
    review: {
      title: 'You check it before it’s added',
      hint: 'Cases that are already in your logbook are skipped.',
    },
    privacy: {
      title: 'The file stays on this phone',
      hint: 'Only the columns you choose are stored, so patient names can stay out.',
    },
    choose: 'Choose a file',
    chooseAnother: 'Choose another file',
    reading: 'Reading the file…',
  },
  fileErrors: {
    file_too_large: {
      title: 'This file is too large',
      hint: 'Primed imports up to {{maxMegabytes}} MB at a time. Split the file and import each part.',
    },
    too_many_rows: {
      title: 'This file has too many rows',
      hint: 'Primed imports up to {{maxRowCount, number}} rows at a time. Split the file and import each part.',
    },
    not_utf8: {
      title: 'This file isn’t UTF-8 text',
      hint: `Characters such as ° and ü would be garbled. ${SAVE_AS_CSV}`,
    },
    workbook: { title: 'This is a workbook', hint: `Primed needs a CSV file. ${SAVE_AS_CSV}` },
    empty: {
      title: 'This file has no cases',
      hint: 'Open the sheet that holds your cases and save that one as CSV.',
    },
    no_header: {
      title: 'The column names are missing',
      hint: 'Add a row above your cases with names such as Date, Procedure and Role.',
    },
    header_changed: {
      title: 'This file holds two tables',
      hint: 'A table with other columns starts in row {{rowNumber}}. Save each table as its own file.',
    },
    broken_quoting: {
      title: 'A quotation mark isn’t closed',
      hint: 'It joins row {{rowNumber}} to the rows below. Close or remove it, and save the file again.',
    },
  } as const satisfies Record<CaseFileErrorCode, { title: string; hint: string }>,
  checking: 'Checking the rows…',
  columns: {
    heading: 'Check the columns',
    hint: 'Tap a column to change where it goes. Columns marked “Not stored” are left out.',
    unnamed: 'Column {{number}}',
    noValues: 'No values',
    notStored: 'Not stored',
    identifier: 'May identify a patient',
    identifierWarning: 'This column may identify a patient. Keep patient details out of your logbook.',
    replaces: 'Replaces the column “{{header}}”',
    dateRequired: 'Choose the column that holds the date.',
    units: {
      hours: 'Hours are converted to minutes',
      seconds: 'Seconds are converted to minutes',
      minutesAndSeconds: 'mm:ss is rounded to minutes',
      fahrenheit: '°F is converted to °C',
    } satisfies Record<ColumnUnit, string>,
  },
  questions: {
    heading: 'Fill in the gaps',
    hint_one: 'Your file leaves one question open.',
    hint_other: 'Your file leaves {{count}} questions open.',
    dateOrder: {
      title: 'Which date is {{value}}?',
      hint_one: '{{count, number}} row can be read in more than one way.',
      hint_other: '{{count, number}} rows can be read in more than one way.',
    },
    defaultProcedureType: {
      title: 'Which procedure was it?',
      hint_one: 'Used for {{count, number}} row that doesn’t name one.',
      hint_other: 'Used for {{count, number}} rows that don’t name one.',
    },
    defaultRole: {
      title: 'What was your role?',
      hint_one: 'Used for {{count, number}} row without a role.',
      hint_other: 'Used for {{count, number}} rows without a role.',
    },
    ecmoType: {
      title: 'Which kind of ECMO was it?',
      hint_one: 'Used for {{count, number}} row that doesn’t say VA or VV.',
      hint_other: 'Used for {{count, number}} rows that don’t say VA or VV.',
    },
    ecmoTypes: {
      ECMO_VA: 'Veno-arterial',
      ECMO_VV: 'Veno-venous',
      other: 'Mixed or unknown. Earns no credit until you edit the case.',
    },
    dateOrders: {
      monthFirst: 'Month, day, year',
      dayFirst: 'Day, month, year',
      yearFirst: 'Year, month, day',
    } satisfies Record<DateOrder, string>,
    impossibleDate: 'Not a valid date',
  },
  preview: {
    heading: 'Review and import',
    hint: 'Only the new cases are added to your logbook.',
    nothingNewHeading: 'Nothing to import',
    nothingNewHint: 'This file has no new cases that can be added.',
    categoriesLabel: 'Rows to show',
    categoryCount: '{{name}}: {{count, number}}',
    newCases: { name: 'New', hint: 'These cases will be added.' },
    duplicateCases: { name: 'Duplicate', hint: 'These are already in your logbook, so they are skipped.' },
    invalidRows: {
      name: 'Invalid',
      hint: 'These rows are left out. Fix them in the file and import it again: nothing is added twice.',
    },
    ignoredRows: { name: 'Ignored', hint: 'These rows aren’t cases.' },
    noRows: 'No rows of this kind.',
    restart: 'Start over',
    firstSyncPending: 'Your logbook hasn’t fully reached this phone yet, so duplicates may be missed.',
    row: 'Row {{rowNumber}}',
    ignoredReasons: {
      title: 'Title',
      total: 'Total',
      repeatedHeader: 'Repeated column names',
      unfilled: 'Not filled in',
    },
    import_one: 'Import {{count, number}} case',
    import_other: 'Import {{count, number}} cases',
  },
  rowErrors: {
    date_missing: 'The date is missing.',
    date_invalid: '“{{value}}” isn’t a valid date.',
    date_in_future: 'The date “{{value}}” is in the future.',
    minutes_invalid: '{{field}} “{{value}}” isn’t whole minutes from 0 to {{maxMinutes, number}}.',
    cross_clamp_exceeds_cpb: 'Cross-clamp “{{value}}” is longer than the CPB time.',
    clock_time: '{{field}} “{{value}}” is a time of day, not a duration.',
    number_ambiguous: '{{field}} “{{value}}” can be read in two ways. Write it without a separator.',
    temperature_invalid:
      'Lowest temperature “{{value}}” isn’t from {{minTemperature}} to {{maxTemperature}} °C.',
    procedure_type_unknown: 'Procedure “{{value}}” isn’t CPB, VA ECMO, VV ECMO, VAD, IABP or Other.',
    role_unknown: 'Role “{{value}}” isn’t Primary, Assist or Student.',
    credit_unknown: 'Activity credit “{{value}}” isn’t Primary, Secondary or None.',
    flag_invalid: '{{field}} “{{value}}” isn’t Yes or No.',
    record_number: 'The case reference looks like a medical record number (7 or more digits in a row).',
    text_too_long: 'The text for {{field}} is too long.',
    text_unstorable: 'The text for {{field}} has a character that can’t be saved.',
    extra_cells: 'It has more cells than there are columns: “{{value}}”. Look for a stray separator.',
    broken_quoting: 'It has a stray quotation mark: {{value}}',
  } as const satisfies Record<RowErrorCode, string>,
  progress: {
    title: 'Importing your cases',
    hint: 'Keep Primed open. If the import is interrupted, nothing is added.',
    percent: '{{percent}}%',
  },
  failure: 'Nothing was imported. {{reason}}',
  result: {
    title_zero: 'No cases imported',
    title_one: '{{count, number}} case imported',
    title_other: '{{count, number}} cases imported',
    hint: 'Your logbook and stats are up to date.',
    skipped_one: '{{count, number}} case was already in your logbook.',
    skipped_other: '{{count, number}} cases were already in your logbook.',
    openLogbook: 'View logbook',
  },
} as const;
