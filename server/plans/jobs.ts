import { type Job, job } from '../jobs/job';
import { extendModelPlan, failStalledPlans, generatePlan } from './generate-plan';
import {
  EXTEND_MODEL_PLAN,
  FAIL_STALLED_PLANS,
  GENERATE_PLAN,
  PASS_MIDNIGHT,
  QUEUE_MIDNIGHTS,
} from './job-kinds';
import { passMidnight, queueMidnights } from './midnight';

export const planJobs: Job[] = [
  job(GENERATE_PLAN.built_in, generatePlan),
  job(GENERATE_PLAN.model, generatePlan),
  job(FAIL_STALLED_PLANS, failStalledPlans),
  job(EXTEND_MODEL_PLAN, extendModelPlan),
  job(QUEUE_MIDNIGHTS, queueMidnights),
  job(PASS_MIDNIGHT, passMidnight),
];
