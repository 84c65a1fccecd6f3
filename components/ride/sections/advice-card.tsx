export { AdviceCard } from '@/components/training/advice-card';
