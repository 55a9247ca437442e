import { useTranslation } from 'react-i18next';
import { AppError } from '../domain/errors';

/** Returns a function that turns any thrown value into a translated message for users. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) =>
    error instanceof AppError ? t(`errors.${error.code}`, { replace: error.details }) : t('errors.unknown');
}
