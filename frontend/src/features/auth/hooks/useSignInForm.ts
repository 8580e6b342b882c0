import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useSession } from '../../../domain/session/useSession';
import { useSessionActions } from '../../../domain/session/useSessionActions';
import { authText } from '../../../locales/auth';
import { getErrorMessage } from '../../../locales/errors';
import { isConnectionError } from '../../../services/api/apiError';
import { signInSchema, type SignInValues } from '../lib/authSchemas';

interface SignInForm {
  form: UseFormReturn<SignInValues>;
  hasSessionExpired: boolean;
  submitForm: () => Promise<void>;
}

export function useSignInForm(): SignInForm {
  const { expiredEmail } = useSession();
  const { signIn } = useSessionActions();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });

  const submitForm = form.handleSubmit(async ({ email, password }) => {
    const error = await signIn(email, password);
    if (error) {
      form.setError('root', {
        message: isConnectionError(error)
          ? authText.connectToSignIn
          : getErrorMessage(error),
      });
    }
  });

  return { form, hasSessionExpired: expiredEmail !== null, submitForm };
}
