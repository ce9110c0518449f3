import { Platform, Switch } from 'react-native';

import { useColors } from '../theme/appearance.jsx';

export default function ToggleSwitch({ label, isOn, onChange }) {
  const colors = useColors();
  return (
    <Switch
      aria-label={label}
      value={isOn}
      onValueChange={onChange}
      trackColor={{ true: colors.brand, false: colors.outline }}
      thumbColor={colors.switchThumb}
      {...(Platform.OS === 'web' && { activeThumbColor: colors.switchThumb })}
    />
  );
}
