import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

export function useChoreNavigation() {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      openChore: (chore) => navigation.navigate('ChoreDetail', { choreId: chore.id }),
      openNewChore: () => navigation.navigate('ChoreEditor'),
    }),
    [navigation],
  );
}
