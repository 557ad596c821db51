import { router } from 'expo-router';

/** A screen opened by a deep link can have no history; it then returns to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
