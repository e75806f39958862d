import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SchemaForm } from '@/hooks/useSchemaForm';

import { FormScrollView } from './FormScrollView';
import { Button } from '../controls/Button';
import { Screen, useContentPadding } from '../layout/Screen';
import { ScreenHeader } from '../layout/ScreenHeader';

interface FormScreenProps<Input extends FieldValues, Output> {
  title: string;
  form: SchemaForm<Input, Output>;
  onSave: (values: Output) => void;
  children: ReactNode;
}

export function FormScreen<Input extends FieldValues, Output>({
  title,
  form,
  onSave,
  children,
}: FormScreenProps<Input, Output>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  // Validation is asynchronous, so a second press can complete after the first has saved and left the screen.
  function handleValid(values: Output): void {
    if (navigation.isFocused()) onSave(values);
  }

  return (
    <Screen>
      <ScreenHeader
        title={title}
        exitKind="close"
        action={<Button label={t('common.save')} size="small" onPress={form.handleSubmit(handleValid)} />}
      />
      <FormScrollView contentStyle={useContentPadding()}>{children}</FormScrollView>
    </Screen>
  );
}
