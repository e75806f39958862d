import { useTranslation } from 'react-i18next';
import type * as z from 'zod';

import type { validation } from '@/i18n/en/validation';
import { useLocale } from '@/providers/LocaleProvider';

/** Returns the zod error map that turns an issue into a localized field message. */
export function useValidationMessages(): z.core.$ZodErrorMap {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();

  return (issue) => {
    switch (issue.code) {
      case 'invalid_type':
        if (issue.expected === 'int') return t('validation.wholeNumber');
        return issue.expected === 'number' ? t('validation.numberRequired') : t('validation.required');
      case 'too_small':
        if (issue.origin === 'string') return t('validation.required');
        return t(issue.inclusive ? 'validation.minimum' : 'validation.exclusiveMinimum', {
          limit: formatNumber(Number(issue.minimum), 2),
        });
      case 'too_big':
        return t('validation.maximum', { limit: formatNumber(Number(issue.maximum), 2) });
      case 'custom': {
        const reason: keyof typeof validation = issue.params?.reason ?? 'invalid';
        return t(`validation.${reason}`, { limit: formatNumber(issue.params?.limit ?? 0, 2) });
      }
      default:
        return t('validation.invalid');
    }
  };
}
