import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FormBody } from '../../../components/FormBody';
import { FormTextField } from '../../../components/FormTextField';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useSignOut } from '../../../components/useSignOut';
import { useCurrentUser } from '../../../domain/session/useSession';
import { authText } from '../../../locales/auth';
import { navigationText } from '../../../locales/navigation';
import { INPUT_LIMITS } from '../../../services/api/inputLimits';
import { useChangePasswordForm } from '../hooks/useChangePasswordForm';

const text = authText.changePassword;

export function ChangePasswordScreen(): ReactElement {
  const { mustChangePassword } = useCurrentUser();
  const confirmSignOut = useSignOut();
  const { form, submitForm } = useChangePasswordForm();
  const { errors, isSubmitting, submitCount } = form.formState;

  return (
    <Screen
      title={text.title}
      onBack={mustChangePassword ? null : undefined}
      actions={
        mustChangePassword && (
          <Button
            variant="text"
            size="compact"
            label={navigationText.signOut.label}
            onPress={confirmSignOut}
          />
        )
      }
      bottomBar={
        <Button
          label={text.submit}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormBody submitCount={submitCount}>
        {mustChangePassword && (
          <Notice
            icon="key-outline"
            title={text.requiredTitle}
            message={text.requiredMessage}
          />
        )}
        <FormTextField
          control={form.control}
          name="currentPassword"
          label={
            mustChangePassword ? text.temporaryPassword : text.currentPassword
          }
          secureTextEntry
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormTextField
          control={form.control}
          name="newPassword"
          label={text.newPassword}
          hint={text.lengthHint(INPUT_LIMITS.password.minLength)}
          secureTextEntry
          autoComplete="new-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('repeatedPassword')}
        />
        <FormTextField
          control={form.control}
          name="repeatedPassword"
          label={text.repeatedPassword}
          secureTextEntry
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={isSubmitting ? undefined : () => void submitForm()}
        />
        {errors.root?.message !== undefined && (
          <Notice tone="danger" message={errors.root.message} />
        )}
        {!mustChangePassword && (
          <AppText variant="caption" color="secondary">
            {text.otherPhones}
          </AppText>
        )}
      </FormBody>
    </Screen>
  );
}
