import type { Muscle } from '@gym/domain/contracts/exercises';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { colors } from '@/constants/theme';

/** The right half of a figure 200 high, whose middle is x = 0. Without a muscle, it is never lit. */
type Part = [outline: string, muscle?: Muscle];

const NECK: Part = ['M0 25H5Q6 31 15 34L0 36Z'];
const SHOULDER: Part = ['M18 35Q30 34 30 50Q24 49 20 43Z', 'shoulders'];
const UPPER_ARM = 'M21 47Q25 51 30 52Q34 62 32 71Q27 73 25 70Q20 59 21 47Z';
const FOREARM: Part = ['M26 74L33 73Q39 84 38 100L34 101Q26 88 26 74Z', 'forearms'];
const HAND: Part = ['M34 103L39 102Q42 110 39 114Q33 112 34 103Z'];
const KNEE: Part = ['M6 143H16Q17 148 15 150H7Q5 147 6 143Z'];
const FOOT: Part = ['M8 189H13L17 197Q12 199 7 197Z'];
const LOWER_LEG = 'M7 152H16Q20 163 13 187H8Q3 164 7 152Z';
const EITHER_SIDE = [NECK, SHOULDER, FOREARM, HAND, KNEE, FOOT];

const FRONT: Part[] = [
  ...EITHER_SIDE,
  ['M1 38L16 36Q20 44 19 51Q12 59 1 55Z', 'chest'],
  [UPPER_ARM, 'biceps'],
  ['M1 58L8 59V68H1ZM1 70H8V79H1ZM1 81H8Q7 92 1 96Z', 'core'],
  ['M10 59Q15 58 18 55Q14 72 16 85L10 89Z', 'core'],
  ['M1 98Q9 92 16 88L17 91L2 104Z'],
  ['M3 106L17 94Q23 118 16 141H6Q1 122 3 106Z', 'quadriceps'],
  [LOWER_LEG],
];

const BACK: Part[] = [
  ...EITHER_SIDE,
  ['M1 31L16 36Q11 50 1 59Z', 'back'],
  ['M17 41Q20 48 19 55Q17 68 10 78L2 62Q12 53 17 41Z', 'back'],
  [UPPER_ARM, 'triceps'],
  ['M1 65L9 81L15 74L16 85Q8 84 1 88Z', 'core'],
  ['M1 90Q9 85 16 88Q21 98 18 105Q8 111 1 105Z', 'glutes'],
  ['M2 109Q10 112 19 108Q20 126 16 141H6Q2 126 2 109Z', 'hamstrings'],
  [LOWER_LEG, 'calves'],
];

const VIEWS = [
  { parts: FRONT, middle: 43 },
  { parts: BACK, middle: 131 },
];

/** A figure from the front and the back. `share`, from 0 to 1, says how brightly a muscle glows. */
export function BodyMap({ share }: { share: (muscle: Muscle) => number }): ReactNode {
  function paint([outline, muscle]: Part): ReactNode {
    const lit = muscle ? share(muscle) : 0;
    return (
      <Path
        key={outline}
        d={outline}
        fill={lit > 0 ? colors.primary : colors.raised}
        fillOpacity={lit > 0 ? 0.25 + 0.75 * lit : 1}
      />
    );
  }
  return (
    <View aria-hidden>
      <Svg width={174} height={200} viewBox="0 0 174 200">
        {VIEWS.map(({ parts, middle }) => (
          <G key={middle} transform={`translate(${middle} 0)`}>
            <Ellipse cy={13} rx={9} ry={11.5} fill={colors.raised} />
            {parts.map(paint)}
            <G transform="scale(-1 1)">{parts.map(paint)}</G>
          </G>
        ))}
      </Svg>
    </View>
  );
}
