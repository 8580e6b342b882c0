import { weakMapMemoize } from '@reduxjs/toolkit';

import { createMoneyFormatter, type MoneyFormatter } from '../../utils/money';
import { useCompany } from '../session/useSession';

// Constructing an Intl.NumberFormat is slow, so all components share one formatter.
const getMoneyFormatter = weakMapMemoize((locale: string, currency: string) =>
  createMoneyFormatter({ locale, currency }),
);

export function useMoney(): MoneyFormatter {
  const { locale, currency } = useCompany();
  return getMoneyFormatter(locale, currency);
}
