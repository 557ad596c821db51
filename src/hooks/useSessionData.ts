import { useEffect, useState } from 'react';

type LoadResult<Data> =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; data: Data };

/** Reads the part of a night that is not kept in `AppState`. `loadData` must have a stable identity. */
export function useSessionData<Data>(
  loadData: (sessionId: string) => Promise<Data>,
  sessionId: string,
): LoadResult<Data> {
  const [loaded, setLoaded] = useState<{ sessionId: string; result: LoadResult<Data> } | null>(
    null,
  );

  useEffect(() => {
    let isCurrent = true;
    const publishResult = (result: LoadResult<Data>) => {
      if (isCurrent) setLoaded({ sessionId, result });
    };
    loadData(sessionId).then(
      (data) => publishResult({ status: 'ready', data }),
      () => publishResult({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadData, sessionId]);

  return loaded?.sessionId === sessionId ? loaded.result : { status: 'loading' };
}
