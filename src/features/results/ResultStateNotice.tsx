import type { ReactElement } from 'react';

import type { Result } from '@/api/generated';
import { Notice } from '@/components/Notice';
import { t } from '@/i18n';
import { formatDeadline } from '@/utils/time';

import { formatActorName } from './teams';

export function ResultStateNotice({ result }: { result: Result }): ReactElement {
  if (result.autoConfirmAt) {
    return (
      <Notice
        icon="time-outline"
        title={t(result.canReview ? 'results.awaitingYou' : 'results.awaitingOthers')}
        message={t('results.deadline', {
          name: formatActorName(result, result.submittedBy),
          time: formatDeadline(result.autoConfirmAt),
        })}
      />
    );
  }
  const name = formatActorName(result, result.resolvedBy);
  if (result.state === 'disputed') {
    return (
      <Notice
        tone="error"
        icon="flag-outline"
        title={t('results.disputedBy', { name })}
        message={t(result.replacementId ? 'results.replacedHint' : 'results.disputedHint')}
      />
    );
  }
  const title = result.resolvedBy
    ? t('results.confirmedBy', { name })
    : t('results.confirmedAutomatically');
  return <Notice tone="success" icon="shield-checkmark-outline" title={title} />;
}
