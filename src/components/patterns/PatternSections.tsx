import type { ReactElement } from 'react';

import type { Schemas } from '@/api/client';
import type { QueryState } from '@/api/queryState';
import { RecordFallback } from '@/components/data/RecordFallback';
import { ProjectStrip } from '@/components/projects/ProjectStrip';

import { PatternAboutSection } from './PatternAboutSection';
import { StashMatchSection } from './StashMatchSection';
import { YarnNeededSection } from './YarnNeededSection';

interface PatternSectionsProps {
  pattern: Schemas['PatternSummary'];
  query: QueryState<Schemas['PatternDetail']>;
}

/** Everything below the fold. */
export function PatternSections({ pattern, query }: PatternSectionsProps): ReactElement {
  return (
    <>
      <YarnNeededSection pattern={pattern} detail={query.data} />
      <StashMatchSection pattern={pattern} />
      <ProjectStrip patternId={pattern.id} />
      {query.data ? <PatternAboutSection detail={query.data} /> : <RecordFallback query={query} />}
    </>
  );
}
