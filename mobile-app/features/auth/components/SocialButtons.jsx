import { useTranslation } from 'react-i18next';

import ActionButton from '../../../shared/components/ActionButton.jsx';
import AppText from '../../../shared/components/AppText.jsx';
import { useServices } from '../../../shared/hooks/useServices.js';

export default function SocialButtons({ onSelect }) {
  const { t } = useTranslation();
  const { socialProviders } = useServices();
  if (socialProviders.length === 0) return null;

  return (
    <>
      <AppText variant="caption" color="textFaint" isCentered>
        {t('auth.or')}
      </AppText>
      {socialProviders.map((provider) => {
        const Button = provider.BrandedButton ?? ActionButton;
        return (
          <Button
            key={provider.id}
            variant="tinted"
            label={t('auth.continueWith', { name: provider.name })}
            onPress={() => onSelect(provider)}
          />
        );
      })}
    </>
  );
}
