import type { Equipment } from '@gym/domain/contracts/exercises';
import type { Place, Wish, Wishes } from '@gym/domain/rules/programFinder';
import BicepsFlexed from 'lucide-react-native/icons/biceps-flexed';
import Building from 'lucide-react-native/icons/building-complex';
import Cable from 'lucide-react-native/icons/cable';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import Mountain from 'lucide-react-native/icons/mountain';
import Sprout from 'lucide-react-native/icons/sprout';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { GOAL_ACCENTS } from '@/components/programs/ProgramBadges';
import type { RowProps } from '@/components/ui/Row';
import { GOAL_LABELS, LEVEL_LABELS } from '@/constants/labels';
import { upToMinutes } from '@/utils/filterWords';
import { daysAWeek, equipmentInWords } from '@/utils/programFacts';

interface Answer<Value> extends Pick<RowProps, 'icon' | 'accent' | 'detail'> {
  value: Value;
}

interface Question<Value> {
  asks: string;
  hint: string;
  inWords: (value: Value) => string;
  answers: Answer<Value>[];
}

const homeWith = (...equipment: Equipment[]): Place => ({ location: 'home', equipment });

export const QUESTIONS: { [Name in Wish]: Question<Wishes[Name]> } = {
  goal: {
    asks: 'What is your goal?',
    hint: 'Pick the one that matters most right now.',
    inWords: (goal) => GOAL_LABELS[goal],
    answers: (
      [
        { value: 'lose_weight', icon: Flame, detail: 'Strength work with steady cardio' },
        { value: 'gain_muscle', icon: BicepsFlexed, detail: 'Lifting that builds week by week' },
        { value: 'stay_fit', icon: HeartPulse, detail: 'Strength, stamina and mobility' },
      ] as const
    ).map((answer) => ({ ...answer, accent: GOAL_ACCENTS[answer.value] })),
  },
  level: {
    asks: 'How much have you trained?',
    hint: 'Between two? Choose the easier one.',
    inWords: (level) => LEVEL_LABELS[level],
    answers: [
      { value: 'beginner', icon: Sprout, detail: 'New to it, or back after a long break' },
      { value: 'intermediate', icon: TrendingUp, detail: 'Most weeks for six months or more' },
      { value: 'advanced', icon: Mountain, detail: 'Years of steady, planned training' },
    ],
  },
  place: {
    asks: 'Where will you train?',
    hint: 'You will see only programs that you have the equipment for.',
    inWords: (place) =>
      place.location === 'gym' ? 'At the gym' : `At home with ${equipmentInWords(place.equipment)}`,
    answers: [
      { value: { location: 'gym' }, icon: Building },
      { value: homeWith(), icon: House },
      { value: homeWith('dumbbells'), icon: Dumbbell },
      { value: homeWith('band'), icon: Cable },
    ],
  },
  days: {
    asks: 'How many days a week?',
    hint: 'Count the days that you can keep in a busy week.',
    inWords: daysAWeek,
    answers: [2, 3, 4, 5, 6].map((value) => ({ value, icon: CalendarDays })),
  },
  minutes: {
    asks: 'How long is a session?',
    hint: 'Warm-up and rests included.',
    inWords: upToMinutes,
    answers: [20, 30, 45, 60, 90].map((value) => ({ value, icon: Clock })),
  },
};

export function wishInWords<Name extends Wish>(name: Name, wishes: Wishes): string {
  return QUESTIONS[name].inWords(wishes[name]);
}
