import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from './IconButton.jsx';
import TextField from './TextField.jsx';

export default function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...props}
      name="password"
      label={t('auth.password')}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      returnKeyType="go"
      accessory={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? t('auth.hideCharacters') : t('auth.showCharacters')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
