import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useApiMutation } from '../../services/http/useApiMutation.js';
import { useServices } from '../../services/ServicesProvider.jsx';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

/** The mutation that registers this phone. It shows no error: the app works without push. */
export function useRegisterPushToken() {
  const { httpClient, push } = useServices();
  return useMutation({
    async mutationFn() {
      const token = await push.register();
      if (token) {
        await httpClient.put('/me/push-token', { token });
      }
    },
  });
}

/** It shows no error: after a failure, the server delivers the notification again on connect. */
export function useMarkNotificationSeen() {
  const { httpClient } = useServices();
  return useMutation({
    mutationFn: notificationId => httpClient.put(`/notifications/${notificationId}/seen`),
  });
}

/** The query of whether the phone allows notifications, which the system settings can change. */
export function usePermissionQuery() {
  const { push } = useServices();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => push.hasPermission(),
    networkMode: 'always',
    staleTime: 0,
  });
}

export function useRequestPermission() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: isGranted => queryClient.setQueryData(PERMISSION_QUERY_KEY, isGranted),
  });
}
