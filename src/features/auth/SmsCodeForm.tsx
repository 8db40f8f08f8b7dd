import type { ReactElement } from 'react';

import { requestSmsCode } from '@/api/generated';
import { getLanguage } from '@/i18n';

import { CodeForm, type CodeFormProps } from './CodeForm';
import { formatPhone } from './formatPhone';

interface SmsCodeFormProps extends Pick<CodeFormProps, 'verification' | 'onSubmit'> {
  phone: string;
}

export function SmsCodeForm({ phone, ...props }: SmsCodeFormProps): ReactElement {
  return (
    <CodeForm
      recipient={formatPhone(phone)}
      requestCode={() => requestSmsCode({ body: { phone, language: getLanguage() } })}
      {...props}
    />
  );
}
