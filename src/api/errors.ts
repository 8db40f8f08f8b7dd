import { AxiosError, isAxiosError } from 'axios';

import { t } from '@/i18n';

import type { ErrorBody, ErrorCode } from './generated';

export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return isAxiosError<ErrorBody>(error) ? (error.response?.data?.code as ErrorCode) : undefined;
}

/** Returns the names of the request fields that a 422 refused, such as `invitees.0.phone`. */
export function getInvalidFields(error: unknown): string[] {
  return isAxiosError<ErrorBody>(error) ? Object.keys(error.response?.data?.fields ?? {}) : [];
}

/** True if the server answered with a 4xx, so the request is known to have had no effect. */
export function isRefusal(error: unknown): boolean {
  const status = getErrorStatus(error);
  return status !== undefined && status < 500;
}

/** Describes a failed request in the user's words. */
export function getErrorMessage(error: unknown): string {
  if (isAxiosError(error) && !error.response) {
    return t(error.code === AxiosError.ECONNABORTED ? 'common.timeout' : 'common.unreachable');
  }
  return t(`errors.${getErrorCode(error)}`, { defaultValue: t('common.unexpectedError') });
}
