import { router, type Href } from 'expo-router';

/** Returns a function that goes back, or to `fallbackHref` when a link opened the route with no history. */
export function useGoBack(fallbackHref: Href): () => void {
  return () => {
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace(fallbackHref);
    }
  };
}
