export { ScoreCard } from '@/components/training/score-card';
