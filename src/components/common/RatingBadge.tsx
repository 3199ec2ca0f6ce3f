import StarIcon from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from './Badge';

/** `rating` is from 1 to 5. Renders nothing for null. */
export function RatingBadge({ rating }: { rating: number | null }): ReactElement | null {
  if (rating === null) return null;
  return (
    <View accessible role="img" aria-label={`Rated ${rating.toFixed(1)} of 5`}>
      <Badge label={rating.toFixed(1)} icon={StarIcon} isIconFilled />
    </View>
  );
}
