/** Why a file or a recording can't become a ride, in words for the rider. */
export interface Refusal {
  refusal: string;
}

export function isRefusal(result: object): result is Refusal {
  return 'refusal' in result;
}
