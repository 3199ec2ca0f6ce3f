import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { Schemas } from '@/api/client';

/** Returns a function that opens Pattern detail, which paints `summary` before its record loads. */
export function useOpenPattern(): (summary: Schemas['PatternSummary']) => void {
  const navigation = useNavigation();
  return useCallback(
    (summary) => navigation.navigate('PatternDetail', { patternId: summary.id, summary }),
    [navigation],
  );
}
