import { useLocalSearchParams } from 'expo-router';
import { selectRecord } from '../../../domain/records/recordSelectors';
import { useAppSelector } from '../../../domain/useAppStore';
import type { LocalInsight } from '../../../services/sync/recordTypes';

export function useInsightFromUrl(): LocalInsight | undefined {
  const { insightId } = useLocalSearchParams<{ insightId: string }>();
  return useAppSelector((state) => selectRecord(state, 'insight', insightId));
}
