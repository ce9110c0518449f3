import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../shared/format/formatters.jsx';

/** The `wording` argument of the functions in describeChore.js. */
export function useWording() {
  return { t: useTranslation().t, formatters: useFormatters() };
}
