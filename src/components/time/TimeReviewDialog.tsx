import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';

import { Chip } from '@/components/common/controls/Chip';
import { FormField } from '@/components/common/forms/FormField';
import { useOverlaySubmit } from '@/components/common/forms/useOverlaySubmit';
import { Dialog } from '@/components/common/overlays/Dialog';
import { createNumberInput } from '@/domain/numberInput';
import type { ReviewReason } from '@/domain/projects/timer';
import { nonNegativeQuantitySchema } from '@/domain/schemas/fields';
import { timeEntrySchema } from '@/domain/schemas/project';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { joinDetails } from '@/i18n/joinDetails';
import { useLocale } from '@/providers/LocaleProvider';

interface TimeReviewDialogProps {
  source: 'timer' | 'manual';
  reason: ReviewReason;
  elapsedMinutes: number;
  activeMinutes?: number | null;
  /** Returns true to close the dialog. */
  onSave: (minutes: number) => boolean;
  onClose: () => void;
}

export function TimeReviewDialog({
  source,
  reason,
  elapsedMinutes,
  activeMinutes = null,
  onSave,
  onClose,
}: TimeReviewDialogProps): ReactNode {
  const { t } = useTranslation();
  const { decimalSeparator, formatDuration } = useLocale();

  // A timer accepts 0 minutes, which stops it without an entry.
  const minutesSchema = source === 'timer' ? nonNegativeQuantitySchema : timeEntrySchema.shape.minutes;
  const suggestedMinutes = reason === 'clockSetBack' ? null : (activeMinutes ?? elapsedMinutes);
  const minutesInput = createNumberInput(minutesSchema, { decimalSeparator, storedValue: suggestedMinutes });
  const form = useSchemaForm(z.object({ minutes: minutesInput.schema }), {
    minutes: minutesInput.initialText,
  });
  const minutesText = useWatch({ control: form.control, name: 'minutes' });
  const submitForm = useOverlaySubmit(form, (values) => onSave(values.minutes), onClose);

  function renderOption(label: string, minutes: number): ReactNode {
    return (
      <Chip
        role="radio"
        label={joinDetails(label, formatDuration(minutes))}
        isSelected={minutesText === String(minutes)}
        onPress={() => form.setValue('minutes', String(minutes), { shouldValidate: true })}
      />
    );
  }

  return (
    <Dialog
      title={t(`time.review.${reason}.title`)}
      message={t(`time.review.${reason}.message`, { duration: formatDuration(elapsedMinutes) })}
      onClose={onClose}
      actions={[
        {
          label: t(source === 'timer' ? 'time.keepRunning' : 'common.cancel'),
          variant: 'secondary',
          onPress: onClose,
        },
        { label: t('time.review.confirm'), variant: 'primary', onPress: submitForm },
      ]}
    >
      {activeMinutes !== null && (
        <View>
          {renderOption(t('time.review.untilLastCount'), activeMinutes)}
          {renderOption(t('time.review.wholeRun'), elapsedMinutes)}
        </View>
      )}
      <FormField
        control={form.control}
        name="minutes"
        label={t('time.review.minutesToLog')}
        kind="decimal"
        isLast
      />
    </Dialog>
  );
}
