export { PlanSummaryScreen as default } from '@/components/event/plan-summary-screen';
