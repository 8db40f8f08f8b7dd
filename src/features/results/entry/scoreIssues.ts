import type * as z from 'zod';

import { t } from '@/i18n';

import type { IssueCode } from './scoreSchema';

/** Further input cannot correct these, so they appear before the form is submitted. */
const IMMEDIATE_CODES: IssueCode[] = ['invalidGames', 'tiebreakWinner', 'teams'];

export interface ScoreIssue {
  message: string;
  /** Undefined for an issue of the whole score. */
  setIndex?: number;
}

export function listVisibleIssues(
  error: z.ZodError | undefined,
  isSubmitted: boolean,
): ScoreIssue[] {
  // An empty set has the same issue for each team.
  const issuesByMessage = new Map<string, ScoreIssue>();
  for (const issue of error?.issues ?? []) {
    const code = issue.message as IssueCode;
    if (!isSubmitted && !IMMEDIATE_CODES.includes(code)) continue;
    const setIndex = issue.path.find((segment) => typeof segment === 'number');
    const message = t(`results.issues.${code}`, { number: (setIndex ?? 0) + 1 });
    issuesByMessage.set(message, { message, setIndex });
  }
  return [...issuesByMessage.values()];
}
