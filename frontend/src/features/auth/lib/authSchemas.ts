import { z } from 'zod/v3';

import { authText } from '../../../locales/auth';
import { errorText } from '../../../locales/errors';
import { INPUT_LIMITS } from '../../../services/api/inputLimits';

const { minLength, maxLength } = INPUT_LIMITS.password;
const passwordText = authText.changePassword;

export const signInSchema = z.object({
  email: z
    .string()
    .trim()
    .min(1, authText.emailRequired)
    .pipe(z.string().email(authText.emailInvalid)),
  password: z.string().min(1, authText.passwordRequired),
});

export const changePasswordSchema = z
  .object({
    currentPassword: z.string().min(1, authText.passwordRequired),
    newPassword: z
      .string()
      .min(minLength, passwordText.tooShort(minLength))
      .max(maxLength, passwordText.tooLong),
    repeatedPassword: z.string(),
  })
  .refine((values) => values.newPassword !== values.currentPassword, {
    path: ['newPassword'],
    message: errorText.PASSWORD_UNCHANGED,
  })
  .refine((values) => values.repeatedPassword === values.newPassword, {
    path: ['repeatedPassword'],
    message: passwordText.mismatch,
  });

export type SignInValues = z.infer<typeof signInSchema>;
export type ChangePasswordValues = z.infer<typeof changePasswordSchema>;
