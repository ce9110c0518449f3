import { useTranslation } from 'react-i18next';

import { describeError } from '../services/errorReasons.js';
import Notice from './Notice.jsx';

/** Explains a failed Auth or backend call. Renders nothing without an error. */
export default function RequestError({ error, onRetry }) {
  const { t } = useTranslation();
  if (!error) return null;
  const action = onRetry && { label: t('common.retry'), onPress: onRetry };
  return <Notice tone="danger" message={describeError(error, t)} action={action} />;
}
