import { useEffect } from 'react';

import { usePlatform } from '../platform';
import { usePreferencesStore } from '../stores/preferences-store';

const INVITE_LINK_PATTERN = /^porukam:\/\/invite\/([a-z\d]+)/i;

function storeInviteCode(url: string | null) {
  const inviteCode = url?.match(INVITE_LINK_PATTERN)?.[1];
  if (inviteCode) {
    usePreferencesStore.setState({ inviteCode });
  }
}

/** Keeps the code of a `porukam://invite/CODE` link for the sign-up form. */
export function useInviteLinks() {
  const { links } = usePlatform();
  useEffect(() => {
    void links.getInitialUrl().then(storeInviteCode);
    return links.subscribe(storeInviteCode);
  }, [links]);
}
