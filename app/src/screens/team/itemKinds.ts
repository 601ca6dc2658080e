import type { SharedItemKind } from '@primed/domain';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Wrench from 'lucide-react-native/icons/wrench';

/** The labels are `team.kinds.<kind>.singular` and `.plural`. */
export const ITEM_KIND_ICONS: Record<SharedItemKind, LucideIcon> = {
  protocol: FileText,
  policy: ShieldCheck,
  equipment: Wrench,
  checklist: ListChecks,
  schedule: CalendarDays,
  knowledge: BookOpen,
};
