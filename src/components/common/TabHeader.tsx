import type { ReactElement } from 'react';

import { MAX_BAR_FONT_SCALE } from '@/styles/layout';

import { AppText } from './AppText';
import { HeaderFrame, type HeaderSlots } from './HeaderFrame';

export function TabHeader({ title, ...slots }: HeaderSlots & { title: string }): ReactElement {
  const heading = (
    <AppText
      role="heading"
      variant="title"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      className="flex-1 pl-2.5"
    >
      {title}
    </AppText>
  );
  return <HeaderFrame heading={heading} {...slots} />;
}
