import { randomUUID } from 'expo-crypto';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';

import { AppStoreContext } from '@/src/hooks/useAppStore';
import { ServicesContext } from '@/src/hooks/useServices';
import type { Services } from '@/src/services/types';
import { createAppStore } from '@/src/store/createAppStore';

const routeContext = require.context('../app', true, /\.tsx$/);

export function App({ services }: { services: Services }) {
  const [store] = useState(() => createAppStore({ ...services, createId: randomUUID }));

  useEffect(() => {
    void store.actions.loadData();
  }, [store]);

  return (
    <ServicesContext value={services}>
      <AppStoreContext value={store}>
        <ExpoRoot context={routeContext} />
      </AppStoreContext>
    </ServicesContext>
  );
}
