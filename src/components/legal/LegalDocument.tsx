import { Fragment, type ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { SectionTitle } from '@/components/common/SectionTitle';
import { StackHeader } from '@/components/common/StackHeader';
import type { LegalText } from '@/constants/legal';

export function LegalDocument({ text }: { text: LegalText }): ReactElement {
  return (
    <Screen header={<StackHeader title={text.title} />}>
      <ScreenScrollView>
        <Card className="border-primary-soft bg-primary-soft">
          <AppText color="on-tint" className="font-semibold">
            {text.summary}
          </AppText>
        </Card>
        {text.sections.map(({ title, paragraphs }) => (
          <Fragment key={title}>
            <SectionTitle title={title} />
            <Card className="gap-3">
              {paragraphs.map((paragraph) => (
                <AppText key={paragraph}>{paragraph}</AppText>
              ))}
            </Card>
          </Fragment>
        ))}
        <AppText variant="caption" className="text-center">
          Updated {text.updatedOn}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
