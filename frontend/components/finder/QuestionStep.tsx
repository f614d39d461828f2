import { WISHES, type Wish, type Wishes } from '@gym/domain/rules/programFinder';
import type { ReactNode } from 'react';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { OtherEquipment } from './OtherEquipment';
import { QUESTIONS } from './questions';

interface Props<Name extends Wish> {
  wish: Name;
  onAnswer: (answer: Partial<Wishes>) => void;
}

/** One tap answers and moves on. */
export function QuestionStep<Name extends Wish>({ wish, onAnswer }: Props<Name>): ReactNode {
  const { asks, hint, inWords, answers } = QUESTIONS[wish];
  const number = WISHES.indexOf(wish) + 1;
  return (
    <>
      <ProgressBar label="Questions" percent={(100 * number) / WISHES.length} />
      <Stack gap="xs" aria-live="polite">
        <Text variant="eyebrow" tone="secondary">
          {`Question ${number} of ${WISHES.length}`}
        </Text>
        <Text variant="title" role="heading" aria-level={2}>
          {asks}
        </Text>
        <Text tone="secondary">{hint}</Text>
      </Stack>
      <Stack>
        {answers.map(({ value, ...look }) => (
          <Row
            key={inWords(value)}
            title={inWords(value)}
            {...look}
            onPress={() => onAnswer({ [wish]: value })}
          />
        ))}
        {wish === 'place' && (
          <OtherEquipment
            onChosen={(equipment) => onAnswer({ place: { location: 'home', equipment } })}
          />
        )}
      </Stack>
    </>
  );
}
