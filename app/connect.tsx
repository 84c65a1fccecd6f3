export { ConnectScreen as default } from '@/components/connect/connect-screen';
