import type { LucideIcon } from 'lucide-react-native';
import LayersIcon from 'lucide-react-native/icons/layers';
import RulerIcon from 'lucide-react-native/icons/ruler';
import WeightIcon from 'lucide-react-native/icons/weight';

import type { IdeasBlocker } from '@/domain/yarns';

interface BlockerText {
  icon: LucideIcon;
  title: string;
  message: string;
}

export const IDEAS_BLOCKER_TEXTS: Record<IdeasBlocker, BlockerText> = {
  weightUnknown: {
    icon: WeightIcon,
    title: 'Weight unknown',
    message: 'Ravelry has no weight for this yarn, so patterns can’t be matched to it.',
  },
  yardageUnknown: {
    icon: RulerIcon,
    title: 'Yardage unknown',
    message: 'Ravelry doesn’t say how much of this yarn there is, so patterns can’t be matched.',
  },
  noYardage: {
    icon: LayersIcon,
    title: 'None left over',
    message: 'All of this yarn is already set aside for projects.',
  },
};
