export { ExerciseProgress as default } from '@/components/history/ExerciseProgress';
