export { SubscribeScreen as default } from '@/components/paywall/paywall-screens';
