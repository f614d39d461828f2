import { WISHES, type Wishes } from '@gym/domain/rules/programFinder';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '@/components/ui/Button';
import { PageHeader } from '@/components/ui/Headers';
import { Screen } from '@/components/ui/Screen';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useCatalogue } from '@/queries/programs';
import { BestFits } from './BestFits';
import { QuestionStep } from './QuestionStep';

export function FinderScreen(): ReactNode {
  // Loads while the member answers.
  useCatalogue();
  const [answers, setAnswers] = useState<Partial<Wishes>>({});
  const answer = (change: Partial<Wishes>): void => setAnswers({ ...answers, ...change });
  const asking = WISHES.find((wish) => answers[wish] === undefined);
  const previous = asking && WISHES[WISHES.indexOf(asking) - 1];
  const askPrevious = previous && ((): void => answer({ [previous]: undefined }));
  useAndroidBack(askPrevious);

  const scroll = useRef<ScrollView>(null);
  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [asking]);

  return (
    <Screen scrollRef={scroll} header={<PageHeader title="Find my program" fallback="/programs" />}>
      {asking ? (
        <QuestionStep wish={asking} onAnswer={answer} />
      ) : (
        <BestFits wishes={answers as Wishes} onChange={(wish) => answer({ [wish]: undefined })} />
      )}
      {askPrevious && <Button kind="link" label="Previous question" onPress={askPrevious} />}
    </Screen>
  );
}
