import type { Club } from '@gym/domain/contracts/club';
import { dateIn } from '@gym/domain/rules/calendar';
import { partsOfDate, type DateParts } from '@gym/domain/rules/typedDates';
import Clock from 'lucide-react-native/icons/clock';
import Hash from 'lucide-react-native/icons/hash';
import type { FieldProps } from '@/components/ui/Field';

export const MEMBERSHIP_NO_FIELD: FieldProps = {
  label: 'Membership number',
  icon: Hash,
  autoCapitalize: 'characters',
  autoCorrect: false,
};

export const clubTimeField = ({ timeZone }: Club): FieldProps => ({
  label: 'Time',
  placeholder: '18:30',
  hint: `At the club (${timeZone.replace(/_/g, ' ')})`,
  icon: Clock,
  keyboardType: 'numbers-and-punctuation',
  autoCapitalize: 'none',
  autoCorrect: false,
});

export const todayAt = ({ timeZone }: Club): DateParts => partsOfDate(dateIn(timeZone, Date.now()));
