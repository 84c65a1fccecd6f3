export { CoachingScreen as default } from '@/components/settings/coaching-screen';
