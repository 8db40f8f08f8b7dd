import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { PlayerSummary } from '@/api/generated';
import {
  blockPlayerMutation,
  createReportMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ConfirmationButtons } from '@/components/ConfirmationButtons';
import { ListRow } from '@/components/ListRow';
import { ErrorNotice, Hint, Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { t } from '@/i18n';
import { showToast } from '@/stores/toast';
import { formatFirstName, formatFullName } from '@/utils/text';

import { ReportFields, reportFormSchema } from './ReportFields';

interface ModerationSheetProps {
  player: Pick<PlayerSummary, 'id' | 'displayName'>;
  /** Makes the report about this chat message of the player. */
  messageId?: string;
  onClose: () => void;
  /** Called after `onClose` if the player was blocked. */
  onBlocked?: () => void;
}

export function ModerationSheet({
  player,
  messageId,
  onClose,
  onBlocked,
}: ModerationSheetProps): ReactElement {
  const [step, setStep] = useState<'menu' | 'report' | 'block'>('menu');
  const showMenu = (): void => setStep('menu');
  const name = formatFirstName(player);
  const reportTitle = messageId ? t('moderation.reportMessage') : t('moderation.report', { name });

  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { details: '' },
  });
  const report = useMutation({
    ...createReportMutation(),
    meta: { invalidatedTags: [] },
    onSuccess: showMenu,
  });
  const sendReport = handleSubmit((values) =>
    report.mutate({ body: { ...values, userId: player.id, messageId } }),
  );
  const block = useMutation({
    ...blockPlayerMutation(),
    onSuccess() {
      showToast(t('moderation.blocked', { name }));
      onClose();
      onBlocked?.();
    },
  });

  if (step === 'report') {
    const footer = (
      <>
        <ErrorNotice error={report.error} />
        <Button
          label={t('moderation.sendReport')}
          requiresNetwork
          isLoading={report.isPending}
          onPress={sendReport}
        />
      </>
    );
    return (
      <Sheet title={reportTitle} onClose={showMenu} footer={footer}>
        <ReportFields control={control} />
      </Sheet>
    );
  }

  if (step === 'block') {
    const footer = (
      <ConfirmationButtons
        confirmLabel={t('moderation.confirmBlock')}
        isPending={block.isPending}
        error={block.error}
        onConfirm={() => block.mutate({ path: { userId: player.id } })}
        onCancel={showMenu}
      />
    );
    return (
      <Sheet title={t('moderation.blockTitle', { name })} onClose={showMenu} footer={footer}>
        <Hint icon="eye-off-outline" message={t('moderation.blockEffects.hidden')} />
        <Hint icon="calendar-outline" message={t('moderation.blockEffects.bookings')} />
        <Hint icon="notifications-off-outline" message={t('moderation.blockEffects.silent')} />
      </Sheet>
    );
  }

  return (
    <Sheet title={formatFullName(player)} onClose={onClose}>
      {report.isSuccess && (
        <Notice
          tone="success"
          icon="checkmark-circle"
          title={t('moderation.reportSent')}
          message={t('moderation.reportSentHint')}
        />
      )}
      <ListCard>
        {!report.isSuccess && (
          <ListRow
            icon="flag-outline"
            title={reportTitle}
            subtitle={t('moderation.reportHint')}
            onPress={() => setStep('report')}
          />
        )}
        <ListRow
          icon="ban-outline"
          isDestructive
          title={t('moderation.block', { name })}
          subtitle={t('moderation.blockHint')}
          onPress={() => setStep('block')}
        />
      </ListCard>
    </Sheet>
  );
}
