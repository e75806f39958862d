import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { useDiscardConfirmation } from './useDiscardConfirmation';

/** Asks before an edited form's screen is removed. Call the returned function before leaving after a save. */
export function useExitGuard<Input extends FieldValues, Output>(
  control: Control<Input, unknown, Output>,
): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const { isDirty } = useFormState({ control });
  const isExitAllowedRef = useRef(false);

  usePreventRemove(isDirty, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isExitAllowedRef.current) leaveScreen();
    else confirmDiscard(leaveScreen);
  });

  return () => {
    isExitAllowedRef.current = true;
  };
}
