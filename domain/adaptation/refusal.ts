/** A request that the plan can't take. Its message is a sentence for the rider. */
export class PlanRefusal extends Error {
  constructor(
    readonly code: 'invalid_input' | 'no_longer_applies' | 'not_offered',
    message: string,
  ) {
    super(message);
  }
}
