import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '../../state';
import { resolvePhotoUri } from '../photos';

/** Retries with backoff while mounted, since the phone that took the photo may upload it later. */
export function usePhotoUri(mediaUrl: string): UseQueryResult<string | null> {
  const session = useSession();
  return useQuery({
    queryKey: ['photoUri', mediaUrl],
    queryFn: () => resolvePhotoUri(session, mediaUrl),
    retry: true,
  });
}
