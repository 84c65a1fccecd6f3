export { RideScreen as default } from '@/components/ride/ride-screen';
