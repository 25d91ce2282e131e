import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import type { SignInBrowser } from '../system';

const LATE_LINK_MS = 1000;

export function createExpoSignInBrowser(returnUrl: string): SignInBrowser {
  return {
    returnUrl,

    async open(url) {
      let link: string | null = null;
      const subscription = Linking.addEventListener('url', (event) => {
        if (event.url.startsWith(returnUrl)) link = event.url;
      });
      try {
        const result = await openAuthSessionAsync(url, returnUrl);
        if (result.type === 'success') return result.url;
        // Android can bring the app forward, which reads as a dismissal, just before it delivers the link.
        if (result.type === 'dismiss') await new Promise((resolve) => setTimeout(resolve, LATE_LINK_MS));
        return link;
      } finally {
        subscription.remove();
      }
    },
  };
}
