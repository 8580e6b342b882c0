import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormTextField } from '../../../components/FormTextField';
import { Notice } from '../../../components/Notice';
import { authText } from '../../../locales/auth';
import { commonText } from '../../../locales/common';
import { Logo } from '../components/Logo';
import { useSignInForm } from '../hooks/useSignInForm';
import { useSignInStyles } from './SignInScreen.styles';

/** Keeps the next field and the button visible between the focused field and the keyboard. */
const KEYBOARD_OFFSET = 170;

export function SignInScreen(): ReactElement {
  const styles = useSignInStyles();
  const insets = useSafeAreaInsets();
  const { form, hasSessionExpired, submitForm } = useSignInForm();
  const { errors, isSubmitting } = form.formState;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <StatusBar style="light" />
      <View style={[StyleSheet.absoluteFill, styles.circles]}>
        <View style={[styles.circle, styles.topCircle]} />
        <View style={[styles.circle, styles.sideCircle]} />
      </View>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.brand}>
          <Logo />
          <AppText variant="display" color="onBrand" style={styles.appName}>
            {commonText.appName}
          </AppText>
          <AppText color="onBrand">{authText.tagline}</AppText>
        </View>
        <Card style={[styles.card, { marginBottom: insets.bottom }]}>
          <AppText role="heading" variant="title" color="title">
            {authText.signIn}
          </AppText>
          {hasSessionExpired && <Notice message={authText.sessionExpired} />}
          <FormTextField
            control={form.control}
            name="email"
            label={authText.email}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <FormTextField
            control={form.control}
            name="password"
            label={authText.password}
            secureTextEntry
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={isSubmitting ? undefined : () => void submitForm()}
          />
          {errors.root?.message !== undefined && (
            <Notice tone="danger" message={errors.root.message} />
          )}
          <Button
            label={authText.signIn}
            isLoading={isSubmitting}
            onPress={submitForm}
          />
          <AppText variant="caption" color="secondary" align="center">
            {authText.forgotPassword}
          </AppText>
        </Card>
      </KeyboardAwareScrollView>
    </View>
  );
}
