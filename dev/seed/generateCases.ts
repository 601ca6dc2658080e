import type { CaseData, CaseRole, ProcedureType } from '@primed/domain';
import dayjs from 'dayjs';
import { createSeededRandom, type SeededRandom } from '../seededRandom';

type Range = [min: number, max: number];

interface CaseTemplate {
  /** The frequency relative to the other templates. */
  weight: number;
  procedureType: ProcedureType;
  operationName: string | null;
  cannulationSite: string | null;
  cardioplegia?: string;
  cpbMinutes?: Range;
  circArrestMinutes?: Range;
  lowestTempC?: Range;
  notes: string;
}

const CABG = {
  procedureType: 'CPB',
  cannulationSite: 'Aorta, right atrium',
  cardioplegia: '4:1 blood',
  lowestTempC: [32, 35],
  notes: 'Retrograde autologous priming. Weaned without difficulty.',
} satisfies Partial<CaseTemplate>;

const VALVE = {
  ...CABG,
  cardioplegia: 'del Nido',
  notes: 'Vacuum-assisted drainage. Hemoconcentrator during rewarming.',
};

const TEMPLATES: CaseTemplate[] = [
  { ...CABG, weight: 3, operationName: 'CABG x2', cpbMinutes: [55, 85] },
  { ...CABG, weight: 7, operationName: 'CABG x3', cpbMinutes: [75, 115] },
  { ...CABG, weight: 3, operationName: 'CABG x4', cpbMinutes: [95, 140] },
  { ...VALVE, weight: 5, operationName: 'AVR', cpbMinutes: [70, 110] },
  { ...VALVE, weight: 2, operationName: 'AVR and CABG x2', cpbMinutes: [120, 170] },
  {
    ...VALVE,
    weight: 4,
    operationName: 'Mitral repair',
    cannulationSite: 'Aorta, bicaval',
    cpbMinutes: [95, 150],
  },
  {
    ...VALVE,
    weight: 2,
    operationName: 'Hemiarch',
    cannulationSite: 'Right axillary, right atrium',
    cpbMinutes: [160, 220],
    circArrestMinutes: [14, 28],
    lowestTempC: [20, 26],
    notes: 'Antegrade cerebral perfusion. Cerebral oximetry stable throughout.',
  },
  {
    weight: 3,
    procedureType: 'ECMO_VA',
    operationName: null,
    cannulationSite: 'Femoral–femoral',
    notes: 'Distal perfusion cannula placed at initiation.',
  },
  {
    weight: 2,
    procedureType: 'ECMO_VV',
    operationName: null,
    cannulationSite: 'Right internal jugular',
    notes: 'Dual-lumen cannula, positioned under echo.',
  },
  {
    weight: 1,
    procedureType: 'VAD',
    operationName: 'LVAD implant',
    cannulationSite: 'Aorta, right atrium',
    cpbMinutes: [65, 105],
    lowestTempC: [35, 36],
    notes: 'Slow transition from bypass to the device.',
  },
  {
    weight: 2,
    procedureType: 'IABP',
    operationName: null,
    cannulationSite: 'Right femoral artery',
    notes: 'Started at 1:1 with the ECG trigger.',
  },
  {
    weight: 1,
    procedureType: 'other',
    operationName: 'TAVR standby',
    cannulationSite: null,
    notes: 'Circuit set up dry and not needed.',
  },
];

const WEIGHTED_TEMPLATES = TEMPLATES.flatMap((template) =>
  Array<CaseTemplate>(template.weight).fill(template),
);
const WEIGHTED_ROLES: CaseRole[] = ['primary', 'primary', 'primary', 'primary', 'assist'];
const WEIGHTED_HOSPITALS = ['University Hospital', 'University Hospital', 'Regional Heart Center'];
const SURGEONS = ['Surgeon A', 'Surgeon B', 'Surgeon C', 'Surgeon D'];
const RANDOM_SEED = 1953;

/**
 * Generates `caseCount` valid cases within the `dayCount` days that end today, newest first.
 * Apart from the dates, the result is the same on every run.
 */
export function generateCases(caseCount: number, dayCount: number): CaseData[] {
  const random = createSeededRandom(RANDOM_SEED);
  const today = dayjs().startOf('day');
  return Array.from({ length: caseCount }, () => random.pickInteger(0, dayCount - 1))
    .sort((first, second) => first - second)
    .map((ageInDays, index) => {
      const day = today.subtract(ageInDays, 'day');
      const caseNumber = caseCount - index;
      return {
        date: day.format('YYYY-MM-DD'),
        ...generateDetails(random),
        caseRef: `OR-${String(caseNumber % 1_000_000).padStart(3, '0')}`,
        createdAt: day.add(caseNumber, 'millisecond').toISOString(),
      };
    });
}

function generateDetails(random: SeededRandom): Omit<CaseData, 'date' | 'caseRef' | 'createdAt'> {
  const template = random.pickItem(WEIGHTED_TEMPLATES);
  const pickFromRange = (range?: Range): number | null => (range ? random.pickInteger(...range) : null);
  const cpbMinutes = pickFromRange(template.cpbMinutes);
  const clampFraction = random.pickInteger(62, 78) / 100;
  return {
    procedureType: template.procedureType,
    role: random.pickItem(WEIGHTED_ROLES),
    cpbMinutes,
    crossClampMinutes: cpbMinutes && template.cardioplegia ? Math.round(cpbMinutes * clampFraction) : null,
    circArrestMinutes: pickFromRange(template.circArrestMinutes),
    lowestTempC: pickFromRange(template.lowestTempC),
    operationName: template.operationName,
    hospital: random.pickItem(WEIGHTED_HOSPITALS),
    surgeon: random.pickItem(SURGEONS),
    cannulationSite: template.cannulationSite,
    cardioplegia: template.cardioplegia ?? null,
    notes: random.pickItem([template.notes, '']),
    isPediatric: false,
    isObserved: false,
    activityCredit: null,
  };
}
