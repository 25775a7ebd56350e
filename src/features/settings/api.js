import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { createAnonymousHttpClient } from '../../services/http/createHttpClient.js';
import { createRequestHeaders } from '../../services/http/createRequestHeaders.js';
import { fetchIfFound } from '../../services/http/fetchIfFound.js';
import { useApiMutation } from '../../services/http/useApiMutation.js';
import { useServices } from '../../services/ServicesProvider.jsx';
import { showToast } from '../../services/toasts.js';
import { reloadAccount } from '../account/api.js';

const EXPORT_QUERY_KEY = ['dataExport'];
const EXPORT_POLLING_INTERVAL_MS = 2000;
const TOAST_ICON_BY_DOWNLOAD_RESULT = {
  downloaded: 'checkmark-circle',
  shared: 'checkmark-circle',
  denied: 'alert-circle',
};

/** The query of the operator's `{name, email}`, each null if unset. It needs no sign-in. */
export function useOperatorQuery() {
  const { application, config } = useServices();
  return useQuery({
    queryKey: ['operator'],
    async queryFn() {
      const httpClient = createAnonymousHttpClient(config.apiUrl, application.version);
      return (await httpClient.get('/legal/operator')).data;
    },
    gcTime: 0,
  });
}

/** The query of the member's latest export, or null. It polls while the export is being built. */
export function useExportQuery() {
  const { httpClient } = useServices();
  return useQuery({
    queryKey: EXPORT_QUERY_KEY,
    queryFn: () => fetchIfFound(httpClient, '/me/export'),
    staleTime: 0,
    refetchInterval: query =>
      query.state.data?.status === 'requested' && EXPORT_POLLING_INTERVAL_MS,
  });
}

export function useRequestExport() {
  const { httpClient } = useServices();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: async () => (await httpClient.post('/me/export')).data,
    onSuccess: dataExport => queryClient.setQueryData(EXPORT_QUERY_KEY, dataExport),
  });
}

export function useDownloadExport() {
  const { t } = useTranslation();
  const { appLock, config, fileDownload, httpClient, session } = useServices();
  const queryClient = useQueryClient();

  async function downloadExport() {
    // The download bypasses the HTTP client. This request refreshes an expired token for it.
    const dataExport = await fetchIfFound(httpClient, '/me/export');
    queryClient.setQueryData(EXPORT_QUERY_KEY, dataExport);
    if (dataExport?.status !== 'ready') {
      return 'cancelled';
    }
    return fileDownload.saveFile({
      url: `${config.apiUrl}/me/export/file`,
      headers: createRequestHeaders(session),
      fileName: 'wiama-export.zip',
      mimeType: 'application/zip',
      // The system draws its share sheet above the lock screen.
      isCancelled: appLock.mayNeedUnlock,
    });
  }

  return useApiMutation({
    mutationFn: downloadExport,
    onSuccess(result) {
      const iconName = TOAST_ICON_BY_DOWNLOAD_RESULT[result];
      if (iconName) {
        showToast(t(`settings.export.result.${result}`), { iconName });
      }
    },
  });
}

export function useDeleteAccount() {
  const { httpClient, session } = useServices();
  const queryClient = useQueryClient();
  return useApiMutation({
    mutationFn: () => httpClient.delete('/me'),
    onSuccess: session.clearDeletedAccount,
    onError() {
      // If only the response was lost, the session learns of the deletion from this request.
      reloadAccount(queryClient);
    },
  });
}
