export { EventScreen as default } from '@/components/event/event-screen';
