import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import { mergeClassNames } from '@/styles/mergeClassNames';

import { Card } from './Card';

export type SkeletonShape = 'row' | 'text' | 'grid' | 'detail';

export function SkeletonBlock({ className }: { className: string }): ReactElement {
  return <View className={mergeClassNames('rounded-full bg-border', className)} />;
}

function TextLines(): ReactElement {
  return (
    <View className="grow gap-2.5">
      <SkeletonBlock className="h-4 w-3/4" />
      <SkeletonBlock className="h-3 w-1/2" />
      <SkeletonBlock className="h-3 w-3/5" />
    </View>
  );
}

const shapeElements: Record<SkeletonShape, ReactElement> = {
  row: (
    <Card className="w-full flex-row items-center gap-3.5 p-2">
      <SkeletonBlock className="h-24 w-24 rounded-photo" />
      <View className="flex-1 flex-row">
        <TextLines />
      </View>
    </Card>
  ),
  text: (
    <Card className="w-full">
      <TextLines />
    </Card>
  ),
  grid: (
    <Card className="w-2/5 grow p-0">
      <SkeletonBlock className="aspect-square w-full rounded-none" />
      <View className="p-3">
        <TextLines />
      </View>
    </Card>
  ),
  detail: (
    <View className="w-full gap-4">
      <SkeletonBlock className="h-72 rounded-card" />
      <TextLines />
      <Card>
        <TextLines />
      </Card>
      <Card>
        <TextLines />
      </Card>
    </View>
  ),
};

interface SkeletonProps {
  shape?: SkeletonShape;
  count?: number;
  className?: string;
}

/** A static placeholder in the shape of the content, with page margins. */
export function Skeleton({
  shape = 'row',
  count = shape === 'detail' ? 1 : 6,
  className,
}: SkeletonProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className={mergeClassNames(
        'shrink flex-row flex-wrap gap-3 overflow-hidden px-4 py-3',
        className,
      )}
    >
      {Array.from({ length: count }, (_, index) => (
        <Fragment key={index}>{shapeElements[shape]}</Fragment>
      ))}
    </View>
  );
}
