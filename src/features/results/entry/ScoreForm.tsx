import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import type { PlayerSummary } from '@/api/generated';
import { getResultQueryKey, submitResultMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { FooterBar } from '@/components/FooterBar';
import { ErrorNotice, Hint, Notice } from '@/components/Notice';
import { ScrollContent } from '@/components/ScrollContent';
import { t } from '@/i18n';
import { useServices } from '@/services/context';
import { showToast } from '@/stores/toast';
import { formatFirstName } from '@/utils/text';

import { groupPlayersByTeam, type PlayersByTeam } from '../teams';
import { WinnerCard } from '../WinnerCard';
import { countEnteredSets, EMPTY_SET, type ScoreDraft, scoreDraftSchema } from './scoreDraft';
import { listVisibleIssues } from './scoreIssues';
import { MAX_SET_COUNT } from './scoreSchema';
import { SetsEditor } from './SetsEditor';
import { TeamsPicker } from './TeamsPicker';

function buildEmptyDraft(teams: PlayersByTeam): ScoreDraft {
  return {
    lineup: { teamA: teams.A.map(({ id }) => id), teamB: teams.B.map(({ id }) => id) },
    sets: Array.from({ length: MAX_SET_COUNT }, () => EMPTY_SET),
  };
}

function ReviewPeriodHint({ opponents }: { opponents: PlayerSummary[] }): ReactElement | null {
  const [first, second] = opponents.map(formatFirstName);
  if (!first) return null;
  const names = second ? t('results.eitherName', { first, second }) : first;
  return <Hint icon="shield-checkmark-outline" message={t('results.reviewPeriod', { names })} />;
}

interface ScoreFormProps {
  source: { bookingId: string } | { matchId: string };
  /** The user is in team A. */
  initialTeams: PlayersByTeam;
  /** A summary of the game. */
  children: ReactNode;
}

export function ScoreForm({ source, initialTeams, children }: ScoreFormProps): ReactElement {
  const { haptics } = useServices();
  const queryClient = useQueryClient();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(scoreDraftSchema),
    defaultValues: buildEmptyDraft(initialTeams),
  });
  const { field: lineupField } = useController({ control, name: 'lineup' });
  const { field: setsField } = useController({ control, name: 'sets' });
  const submit = useMutation({
    ...submitResultMutation(),
    onSuccess(result) {
      queryClient.setQueryData(getResultQueryKey({ path: { id: result.id } }), result);
      showToast(t('results.submitted'));
    },
  });
  if (submit.isSuccess) return <Redirect href={`/results/${submit.data.id}`} />;

  const players = [...initialTeams.A, ...initialTeams.B];
  const teams = groupPlayersByTeam({ ...lineupField.value, players });
  const canChangeTeams = 'bookingId' in source && players.length > 2;
  const score = scoreDraftSchema.safeParse({ lineup: lineupField.value, sets: setsField.value });
  const issues = listVisibleIssues(score.error, formState.isSubmitted);
  const scoreIssue = issues.find(({ setIndex }) => setIndex === undefined);

  const submitScore = handleSubmit(
    (values) => submit.mutate({ body: { ...source, ...values } }),
    () => {
      haptics.playFeedback('error');
      const messages = listVisibleIssues(score.error, true).map(({ message }) => message);
      AccessibilityInfo.announceForAccessibility(messages.join(' '));
    },
  );
  return (
    <>
      <ScrollContent>
        {children}
        <SetsEditor
          teams={teams}
          sets={setsField.value}
          issues={issues}
          teamsPicker={
            canChangeTeams && (
              <TeamsPicker
                players={players}
                lineup={lineupField.value}
                onChange={lineupField.onChange}
              />
            )
          }
          onChange={setsField.onChange}
        />
        {score.success && <WinnerCard teams={teams} score={score.data} />}
        <ReviewPeriodHint opponents={teams.B} />
      </ScrollContent>
      <FooterBar>
        {scoreIssue ? (
          <Notice tone="error" icon="alert-circle-outline" title={scoreIssue.message} />
        ) : (
          <ErrorNotice error={submit.error} />
        )}
        <Button
          label={t('results.submit')}
          requiresNetwork
          isLoading={submit.isPending}
          onPress={submitScore}
        />
      </FooterBar>
      <DiscardChangesGuard isActive={countEnteredSets(setsField.value) > 0} />
    </>
  );
}
