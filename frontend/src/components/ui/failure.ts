import { Refusal, isLimitCode, refusalMessage, type LimitCode } from '@odomark/core';
import { ApiError } from '../../api/apiError';
import { currentLanguage, t } from '../../i18n';
import { showUpgradePrompt } from './overlays/dialogs';
import { showToast } from './overlays/toast';

export function failureMessage(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof Refusal) return refusalMessage(error.code, currentLanguage());
  return t('common.failure.message');
}

/** What is wrong with each field that a refusal names, in the user's language. */
export function failedFields(error: unknown): Record<string, string> {
  if (error instanceof ApiError) return error.fields;
  if (error instanceof Refusal) return error.toBody(currentLanguage()).fields ?? {};
  return {};
}

export function limitOf(error: unknown): LimitCode | null {
  const refused = error instanceof ApiError || error instanceof Refusal;
  return refused && isLimitCode(error.code) ? error.code : null;
}

/** For a failure outside a form: the upgrade prompt where the plan is the cause, a toast otherwise. */
export function showFailure(error: unknown): void {
  const limit = limitOf(error);
  if (limit) showUpgradePrompt(limit);
  else showToast(Object.values(failedFields(error))[0] ?? failureMessage(error), 'error');
}
