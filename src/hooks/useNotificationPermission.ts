import { useEffect, useState } from 'react';

import type { PermissionState } from '@/src/services/types';

import { useServices } from './useServices';

/** Null until the first result. */
export function useNotificationPermission(): PermissionState | null {
  const { notifications } = useServices();
  const [permission, setPermission] = useState<PermissionState | null>(null);

  useEffect(() => {
    const refreshPermission = () => void notifications.getPermission().then(setPermission);
    refreshPermission();
    return notifications.onPermissionChange(refreshPermission);
  }, [notifications]);

  return permission;
}
