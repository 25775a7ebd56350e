import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { getProfileQueryKey } from '../api.js';

/** Returns `openProfile(profile)`, which opens Profile detail without waiting for the server. */
export function useProfileOpener() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return useCallback(
    profile => {
      queryClient.setQueryData(getProfileQueryKey(profile.userId), profile);
      navigation.navigate('ProfileDetail', { userId: profile.userId });
    },
    [navigation, queryClient],
  );
}
