import { set, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** A react-hook-form form whose errors come from a validator in `domain/`. */
export const useValidatedForm = (defaultValues, validate) => {
  const { t } = useTranslation();

  const resolver = values => {
    const errors = {};
    for (const [path, { code, max }] of Object.entries(validate(values))) {
      set(errors, path, {
        type: code,
        message: t(`validation.${code}`, { max }),
      });
    }
    return { values, errors };
  };

  return useForm({ defaultValues, resolver });
};
