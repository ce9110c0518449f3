import { memo } from 'react';

import { useColors } from '../theme/appearance.jsx';

const FIXED_SIZE = { flexShrink: 0 };

/** A decorative Lucide icon in a theme color. */
function AppIcon({ icon: Icon, color = 'textSecondary', size = 20, strokeWidth = 2 }) {
  const colors = useColors();
  return (
    <Icon
      aria-hidden
      color={colors[color]}
      size={size}
      strokeWidth={strokeWidth}
      style={FIXED_SIZE}
    />
  );
}

export default memo(AppIcon);
