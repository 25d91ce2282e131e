import { services } from '../device/services';
import { useT } from '../i18n';
import { useServerConfig } from './useServerConfig';

const PAGES = ['terms', 'privacy', 'contact'] as const;

interface LegalPage {
  name: (typeof PAGES)[number];
  label: string;
  open(): Promise<void>;
}

/** Those of the terms, the privacy policy and the contact page that the server has an address for. */
export function useLegalPages(): LegalPage[] {
  const t = useT();
  const config = useServerConfig();
  return PAGES.flatMap((name) => {
    const url = config?.[`${name}Url`];
    return url
      ? { name, label: t(`profile.pages.${name}`), open: () => services().system.openPage(url) }
      : [];
  });
}
