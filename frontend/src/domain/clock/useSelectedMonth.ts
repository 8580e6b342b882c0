import { useState } from 'react';
import { getMonth, type Month } from '../../utils/dates';
import { useToday } from './useToday';

interface SelectedMonth {
  month: Month;
  setMonth: (month: Month) => void;
  currentMonth: Month;
}

/** The state of a month picker. It follows the current month until the user picks one. */
export function useSelectedMonth(): SelectedMonth {
  const currentMonth = getMonth(useToday());
  const [pickedMonth, setMonth] = useState<Month | null>(null);
  return { month: pickedMonth ?? currentMonth, setMonth, currentMonth };
}
