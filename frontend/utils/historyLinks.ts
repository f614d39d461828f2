import { router } from 'expo-router';

export function openLog(id: string): void {
  router.push(`/history/${id}`);
}

export function openExerciseProgress(exercise: string): void {
  router.push({ pathname: '/history/progress', params: { exercise } });
}
