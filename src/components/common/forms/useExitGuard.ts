import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { type Control, type FieldValues, useFormState } from 'react-hook-form';

import { useDiscardConfirmation } from './useDiscardConfirmation';

interface ExitGuardOptions {
  /** Unsaved state that is held outside the form. */
  hasOtherChanges?: boolean;
  /** Called when navigation removes the screen, but not when the whole app unmounts. */
  onExit?: () => void;
}

/** Asks before an edited form's screen is removed. Call the returned function before leaving after a save. */
export function useExitGuard<Input extends FieldValues, Output>(
  control: Control<Input, unknown, Output>,
  { hasOtherChanges = false, onExit }: ExitGuardOptions = {},
): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const { isDirty } = useFormState({ control });
  const isExitAllowedRef = useRef(false);
  const hasChanges = isDirty || hasOtherChanges;

  usePreventRemove(hasChanges, ({ data }) => {
    function leaveScreen(): void {
      onExit?.();
      navigation.dispatch(data.action);
    }
    if (isExitAllowedRef.current) leaveScreen();
    else confirmDiscard(leaveScreen);
  });

  const handleBeforeRemove = useEffectEvent(() => {
    if (!hasChanges) onExit?.();
  });
  useEffect(() => navigation.addListener('beforeRemove', () => handleBeforeRemove()), [navigation]);

  return () => {
    isExitAllowedRef.current = true;
  };
}
