import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { navigateBack } from '../../../components/navigateBack';
import { useToast } from '../../../components/ToastProvider';
import { useSessionActions } from '../../../domain/session/useSessionActions';
import { authText } from '../../../locales/auth';
import { getErrorMessage } from '../../../locales/errors';
import { isConnectionError } from '../../../services/api/apiError';
import {
  changePasswordSchema,
  type ChangePasswordValues,
} from '../lib/authSchemas';

interface ChangePasswordForm {
  form: UseFormReturn<ChangePasswordValues>;
  submitForm: () => Promise<void>;
}

export function useChangePasswordForm(): ChangePasswordForm {
  const { changePassword } = useSessionActions();
  const showToast = useToast();
  const form = useForm({
    resolver: zodResolver(changePasswordSchema),
    defaultValues: {
      currentPassword: '',
      newPassword: '',
      repeatedPassword: '',
    },
  });
  const { isSubmitSuccessful } = form.formState;

  // In an effect: after a required change, Home is a route only once the layout has rendered with the new session.
  useEffect(() => {
    if (isSubmitSuccessful) {
      showToast({ message: authText.changePassword.saved });
      navigateBack();
    }
  }, [isSubmitSuccessful, showToast]);

  const submitForm = form.handleSubmit(
    async ({ currentPassword, newPassword }) => {
      const error = await changePassword(currentPassword, newPassword);
      if (error) {
        form.setError(
          error.code === 'INCORRECT_PASSWORD' ? 'currentPassword' : 'root',
          {
            message: isConnectionError(error)
              ? authText.changePassword.connectToChange
              : getErrorMessage(error),
          },
        );
      }
    },
  );

  return { form, submitForm };
}
