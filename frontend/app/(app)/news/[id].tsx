import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewsArticle } from '@/components/news/NewsArticle';

export default function News(): ReactNode {
  return <NewsArticle id={useLocalSearchParams<{ id: string }>().id} />;
}
