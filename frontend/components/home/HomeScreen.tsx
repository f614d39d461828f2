import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EnrolmentCard } from '@/components/following/EnrolmentCard';
import { WeekBars } from '@/components/history/WeekBars';
import { NewsRow, NoNews } from '@/components/news/NewsRow';
import { Loaded } from '@/components/ui/Loaded';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useEnrolments } from '@/queries/enrolments';
import { useTrainingWeeks } from '@/queries/history';
import { useNews } from '@/queries/news';
import { HomeHero } from './HomeHero';
import { NextClass } from './NextClass';
import { QuickActions } from './QuickActions';
import { ReferralBanner } from './ReferralBanner';
import { TodayCard } from './TodayCard';

const MOST_ROWS = 3;

function MyPrograms(): ReactNode {
  const enrolments = useEnrolments().data ?? [];
  // The today card reports a failed read of the same list.
  if (enrolments.length === 0) return null;
  const active = enrolments.filter(({ status }) => status === 'active');
  return (
    <Section
      title="My programs"
      action={{ label: 'See all', onPress: () => router.push('/following') }}
    >
      {(active.length > 0 ? active : enrolments).slice(0, MOST_ROWS).map((enrolment) => (
        <EnrolmentCard key={enrolment.id} enrolment={enrolment} />
      ))}
    </Section>
  );
}

function ThisWeek(): ReactNode {
  return (
    <Section title="This week">
      <Loaded query={useTrainingWeeks()} skeleton={{ rows: 1, height: 220 }}>
        {({ weeks }) =>
          weeks.slice(-1).map((week) => <WeekBars key={week.weekStart} week={week} />)
        }
      </Loaded>
    </Section>
  );
}

function LatestNews(): ReactNode {
  return (
    <Section title="News" action={{ label: 'All news', onPress: () => router.push('/news') }}>
      <Loaded query={useNews()} empty={<NoNews />}>
        {(news) => news.slice(0, MOST_ROWS).map((item) => <NewsRow key={item.id} item={item} />)}
      </Loaded>
    </Section>
  );
}

export function HomeScreen(): ReactNode {
  return (
    <Screen hero={<HomeHero />}>
      <TodayCard />
      <QuickActions />
      <NextClass />
      <MyPrograms />
      <ThisWeek />
      <LatestNews />
      <ReferralBanner />
    </Screen>
  );
}
