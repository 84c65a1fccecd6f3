export { AvailabilityScreen as default } from '@/components/settings/availability-screen';
