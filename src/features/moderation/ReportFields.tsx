import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import * as z from 'zod';

import { zReportReason, zReportRequest } from '@/api/generated/zod.gen';
import { ListCard } from '@/components/Card';
import { RadioRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { t } from '@/i18n';

export const reportFormSchema = z.object({
  reason: zReportReason,
  details: zReportRequest.shape.details.unwrap().unwrap(),
});

interface ReportFieldsProps {
  control: Control<z.infer<typeof reportFormSchema>>;
}

export function ReportFields({ control }: ReportFieldsProps): ReactElement {
  const { field: reasonField, fieldState } = useController({ control, name: 'reason' });
  const { field: detailsField } = useController({ control, name: 'details' });
  return (
    <>
      <Text aria-live="polite" variant="label" color={fieldState.invalid ? 'error' : 'text'}>
        {t(fieldState.invalid ? 'moderation.reasonRequired' : 'moderation.reason')}
      </Text>
      <ListCard>
        {zReportReason.options.map((reason) => (
          <RadioRow
            key={reason}
            title={t(`moderation.reasons.${reason}`)}
            isSelected={reason === reasonField.value}
            onPress={() => reasonField.onChange(reason)}
          />
        ))}
      </ListCard>
      <TextField
        label={t('moderation.details')}
        multiline
        maxLength={reportFormSchema.shape.details.maxLength ?? undefined}
        value={detailsField.value}
        onChangeText={detailsField.onChange}
      />
    </>
  );
}
