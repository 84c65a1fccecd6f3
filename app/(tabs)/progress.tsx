export { ProgressScreen as default } from '@/components/progress/progress-screen';
