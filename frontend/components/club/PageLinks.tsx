import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { Row, type RowProps } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';

export interface PageLink extends Pick<RowProps, 'title' | 'detail' | 'icon' | 'accent'> {
  href: Href;
}

export function PageLinks({ title, links }: { title: string; links: PageLink[] }): ReactNode {
  return (
    <Section title={title}>
      {links.map(({ href, ...row }) => (
        <Row key={row.title} {...row} onPress={() => router.push(href)} />
      ))}
    </Section>
  );
}
