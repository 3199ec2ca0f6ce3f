import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Keyboard } from 'react-native';

import type { Schemas } from '@/api/client';

/** Returns a function that opens Pattern detail, which paints `summary` before its record loads. */
export function useOpenPattern(): (summary: Schemas['PatternSummary']) => void {
  const navigation = useNavigation();
  return useCallback(
    (summary) => {
      Keyboard.dismiss();
      navigation.navigate('PatternDetail', { patternId: summary.id, summary });
    },
    [navigation],
  );
}
