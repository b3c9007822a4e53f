import { markValidated } from '../../domain/matches/transitions.js';
import { applyMatchResult } from '../results/applyMatchResult.js';

/** Moves the points and returns the validated match. Call it before the transaction's writes. */
export async function validateMatch(transaction, context, match) {
  const pointsResult = await applyMatchResult(transaction, context, match);
  return markValidated(match, { pointsResult, currentTime: context.currentTime });
}
