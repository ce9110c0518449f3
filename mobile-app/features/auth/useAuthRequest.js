import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequest } from '../../shared/hooks/useRequest.js';
import { useServices } from '../../shared/hooks/useServices.js';
import { describeError, getErrorReason } from '../../shared/services/errorReasons.js';

/** Runs sign-in attempts. A network failure becomes a toast; any other is kept for `retry`. */
export function useAuthRequest() {
  const { t } = useTranslation();
  const { toasts } = useServices();
  const [lastAttempt, setLastAttempt] = useState(null);

  const request = useRequest(async (attempt) => {
    setLastAttempt(attempt);
    try {
      await attempt.send();
    } catch (error) {
      if (getErrorReason(error) !== 'network') throw error;
      toasts.show({ id: 'network', tone: 'danger', message: describeError(error, t) });
    }
  });

  return { ...request, retry: lastAttempt?.retry };
}
