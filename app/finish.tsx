export { FinishScreen as default } from '@/components/player/finish-screen';
