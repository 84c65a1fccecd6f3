export { RidesScreen as default } from '@/components/rides/rides-screen';
