import {type Href, useNavigation, useRouter} from 'expo-router';

/** A screen opened by a link has no history and goes to `fallbackHref`. */
export function useGoBack(fallbackHref: Href = '/'): () => void {
  const router = useRouter();
  const navigation = useNavigation();

  return () => {
    // A second tap during the transition must not close the screen below.
    if (!navigation.isFocused()) {
      return;
    }
    if (router.canGoBack()) {
      router.back();
    } else {
      router.replace(fallbackHref);
    }
  };
}
