import type { ReactElement } from 'react';

import { LegalDocument } from '@/components/legal/LegalDocument';
import { TERMS_OF_USE } from '@/constants/legal';

export function TermsScreen(): ReactElement {
  return <LegalDocument text={TERMS_OF_USE} />;
}
