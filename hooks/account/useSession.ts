import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/services';
import { createHttpClient, type HttpClient } from '@/services/api/httpClient';
import { getSession, sessionState, type Session } from '@/store/sessionState';

export function useSession(): Session {
  return useStore(sessionState, getSession);
}

/** A client that sends the session's token, if there is one. */
export function useHttpClient(): HttpClient {
  const { apiUrl } = useServices();
  const { token } = useSession();
  return useMemo(() => createHttpClient({ baseUrl: apiUrl, token }), [apiUrl, token]);
}
