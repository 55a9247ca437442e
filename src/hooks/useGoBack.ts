import { router, useNavigation, type Href } from 'expo-router';

/** Returns a function that goes back, or to `fallbackHref` when a link opened the route with no history. */
export function useGoBack(fallbackHref: Href): () => void {
  const navigation = useNavigation();
  return () => {
    // The second tap of a double tap can land on the screen while it leaves.
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace(fallbackHref);
    }
  };
}
