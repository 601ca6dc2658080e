import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useAccount } from '../../store/AuthContext';
import { useIsOnline } from '../../store/connectivityStore';

/** Resolves the media `url` to a local file, downloading it if needed. A failure is retried on reconnect. */
export function useLocalUri(url: string): UseQueryResult<string> {
  const { files } = useAccount();
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: ['localUri', url],
    queryFn: () => files.getLocalUri(url),
    staleTime: Infinity,
    gcTime: 0,
  });

  const retryFailedDownload = useEffectEvent(() => {
    if (query.isError) void query.refetch();
  });
  useEffect(() => {
    if (isOnline) retryFailedDownload();
  }, [isOnline]);

  return query;
}
