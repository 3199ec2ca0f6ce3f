import type { ReactElement } from 'react';

import { LegalDocument } from '@/components/legal/LegalDocument';
import { PRIVACY_STATEMENT } from '@/constants/legal';

export function PrivacyScreen(): ReactElement {
  return <LegalDocument text={PRIVACY_STATEMENT} />;
}
