import type { ReactElement } from 'react';

import { Card } from './Card';
import { type Fact, FactGrid } from './FactGrid';
import { SectionTitle } from './SectionTitle';

/** The "Details" section of a record. Renders nothing if no fact has a value. */
export function FactSection({ facts }: { facts: readonly Fact[] }): ReactElement | null {
  if (!facts.some(({ value }) => value)) return null;
  return (
    <>
      <SectionTitle title="Details" />
      <Card>
        <FactGrid facts={facts} />
      </Card>
    </>
  );
}
