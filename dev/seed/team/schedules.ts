import type { Dayjs } from 'dayjs';
import { formatTable, type SampleItem } from './sampleItem';

const DATE_FORMAT = 'ddd, MMM D';
const STAFF_LETTERS = 'ABCD';

export function buildSampleSchedules(today: Dayjs): SampleItem[] {
  const formatDate = (offsetDays: number): string => today.add(offsetDays, 'day').format(DATE_FORMAT);
  const callSchedule = formatTable(
    ['Date', 'First call', 'Second call'],
    Array.from({ length: 7 }, (_, index) => [
      formatDate(index),
      getStaffName(index),
      getStaffName(index + 2),
    ]),
  );
  const formatWednesday = (offsetWeeks: number): string =>
    today.add(offsetWeeks, 'week').day(3).format(DATE_FORMAT);
  const drillSchedule = formatTable(
    ['Date', 'Time', 'Session', 'Lead'],
    [
      [formatWednesday(1), '7:00 AM', 'Oxygenator change-out drill', getStaffName(0)],
      [formatWednesday(3), '3:30 PM', 'Journal club', getStaffName(1)],
      [formatWednesday(5), '7:00 AM', 'Power failure drill', getStaffName(2)],
      [formatWednesday(7), '3:30 PM', 'Quality review', 'Chief perfusionist'],
    ],
  );
  return [
    { kind: 'schedule', title: 'Call schedule', versions: [{ ageDays: 2, body: callSchedule }] },
    { kind: 'schedule', title: 'Drills and education', versions: [{ ageDays: 21, body: drillSchedule }] },
  ];
}

function getStaffName(index: number): string {
  return `Perfusionist ${STAFF_LETTERS.charAt(index % STAFF_LETTERS.length)}`;
}
