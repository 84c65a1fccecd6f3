export { WorkoutScreen as default } from '@/components/workout/workout-screen';
