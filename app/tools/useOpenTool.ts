import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** The returned function keeps its identity, so memoized cards can take it as a prop. */
export function useOpenTool(): (tool: { id: string }) => void {
  const navigation = useNavigation();
  return useCallback(({ id }) => navigation.navigate('ToolDetail', { toolId: id }), [navigation]);
}
