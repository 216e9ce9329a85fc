import { openBrowserAsync } from 'expo-web-browser';
import { useState } from 'react';
import { Linking } from 'react-native';

import type { ContactLink } from './contactLinks';

interface ContactLinkOpener {
  openLink: (link: ContactLink) => void;
  /** Set when no app handled the last link. */
  failureMessage: string | null;
}

export function useContactLink(): ContactLinkOpener {
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  function openLink(link: ContactLink): void {
    setFailureMessage(null);
    // `canOpenURL` is not consulted: it reports false for schemes that the manifests do not declare.
    const result = link.url.startsWith('http')
      ? openBrowserAsync(link.url)
      : Linking.openURL(link.url);
    result.catch(() => setFailureMessage(link.failureMessage));
  }

  return { openLink, failureMessage };
}
