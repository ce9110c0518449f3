import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/**
 * A form that checks each field on blur and all of them on submit.
 *
 * @param {(values: object) => Record<string, import('@twomugs/domain/validation.js').ValidationError | null>} validateValues
 */
export function useValidatedForm(defaultValues, validateValues) {
  const { t } = useTranslation();

  function resolveValues(values) {
    const errors = Object.entries(validateValues(values))
      .filter(([, error]) => error)
      .map(([name, error]) => [
        name,
        { type: error.type, message: t(`validation.${error.type}`, error) },
      ]);
    return { values, errors: Object.fromEntries(errors) };
  }

  return useForm({ defaultValues, resolver: resolveValues, mode: 'onTouched' });
}
