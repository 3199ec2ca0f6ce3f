import { IncomingLinkListener } from '@/components/links/IncomingLinkListener';
import type { LinkTarget } from '@/domain/links';
import { LinkScreen } from '@/screens/links/LinkScreen';

import type { AppArea } from '../types';

export type LinksParamList = {
  Link: { url: string; target: LinkTarget };
};

export const linksArea: AppArea = {
  // Only the screen that replaces it slides in, so that opening a link is one transition.
  screens: { Link: { component: LinkScreen, options: { animation: 'none' } } },
  SignedInEffects: IncomingLinkListener,
};
