import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from '../../../shared/components/ActionButton.jsx';
import AppText from '../../../shared/components/AppText.jsx';
import Notice from '../../../shared/components/Notice.jsx';
import PasswordField from '../../../shared/components/PasswordField.jsx';
import RequestError from '../../../shared/components/RequestError.jsx';
import Surface from '../../../shared/components/Surface.jsx';
import TextField from '../../../shared/components/TextField.jsx';
import { useServices } from '../../../shared/hooks/useServices.js';
import { useValidatedForm } from '../../../shared/hooks/useValidatedForm.js';
import { SPACE } from '../../../shared/theme/tokens.js';
import {
  MIN_PASSWORD_LENGTH,
  validateEmail,
  validateNewPassword,
  validatePassword,
} from '../credentialRules.js';
import { useAuthRequest } from '../useAuthRequest.js';
import SocialButtons from './SocialButtons.jsx';

// Each mode is named after the auth service's method that it submits to.
const MODES = {
  signIn: { validatePassword, linkedModes: ['createAccount', 'resetPassword'] },
  createAccount: { validatePassword: validateNewPassword, linkedModes: ['signIn'] },
  resetPassword: { linkedModes: ['signIn'] },
};

export default function SignInCard() {
  const { t } = useTranslation();
  const { auth } = useServices();
  const [mode, setMode] = useState('signIn');
  const [resetEmail, setResetEmail] = useState(null);
  const request = useAuthRequest();
  const { control, handleSubmit, setFocus, clearErrors } = useValidatedForm(
    { email: '', password: '' },
    ({ email, password }) => ({
      email: validateEmail(email),
      password: MODES[mode].validatePassword?.(password),
    }),
  );
  const isReset = mode === 'resetPassword';
  const isNewAccount = mode === 'createAccount';

  async function sendForm(values) {
    await auth[mode](values);
    if (isReset) setResetEmail(values.email.trim());
  }

  function submitForm() {
    handleSubmit((values) => request.run({ send: () => sendForm(values), retry: submitForm }))();
  }

  async function sendCredential(provider) {
    const authorization = await provider.authorize();
    if (authorization) await auth.signInWithCredential(authorization.credential);
  }

  function submitProvider(provider) {
    request.run({ send: () => sendCredential(provider), retry: () => submitProvider(provider) });
  }

  function changeMode(newMode) {
    setMode(newMode);
    setResetEmail(null);
    clearErrors();
    request.clearError();
  }

  return (
    <Surface style={styles.card}>
      <AppText variant="title" headingLevel={2} isCentered>
        {t(`auth.${mode}.title`)}
      </AppText>
      <TextField
        control={control}
        name="email"
        label={t('auth.email')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType={isReset ? 'send' : 'next'}
        onSubmitEditing={isReset ? submitForm : () => setFocus('password')}
      />
      {!isReset && (
        <PasswordField
          control={control}
          isNew={isNewAccount}
          help={isNewAccount ? t('validation.tooShort', { min: MIN_PASSWORD_LENGTH }) : null}
          onSubmitEditing={submitForm}
        />
      )}
      <RequestError error={request.error} onRetry={request.retry} />
      {resetEmail && <Notice tone="success" message={t('auth.resetSent', { email: resetEmail })} />}
      <View style={styles.actions}>
        <ActionButton
          label={t(`auth.${mode}.submit`)}
          isBusy={request.isPending}
          onPress={submitForm}
        />
        <View style={styles.links}>
          {MODES[mode].linkedModes.map((linkedMode) => (
            <ActionButton
              key={linkedMode}
              variant="plain"
              isCompact
              label={t(`auth.${linkedMode}.link`)}
              onPress={() => changeMode(linkedMode)}
              style={styles.link}
            />
          ))}
        </View>
        {!isReset && <SocialButtons onSelect={submitProvider} />}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg },
  actions: { gap: SPACE.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: SPACE.md,
  },
  link: { paddingHorizontal: 0 },
});
