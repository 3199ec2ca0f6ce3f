import type { LucideIcon } from 'lucide-react-native';
import BoldIcon from 'lucide-react-native/icons/bold';
import EyeIcon from 'lucide-react-native/icons/eye';
import ItalicIcon from 'lucide-react-native/icons/italic';
import LinkIcon from 'lucide-react-native/icons/link';
import ListIcon from 'lucide-react-native/icons/list';
import QuoteIcon from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import type { TextFormat } from '@/domain/boards/formatting';

const FORMAT_BUTTONS: { format: TextFormat; label: string; icon: LucideIcon }[] = [
  { format: 'bold', label: 'Bold', icon: BoldIcon },
  { format: 'italic', label: 'Italic', icon: ItalicIcon },
  { format: 'link', label: 'Link', icon: LinkIcon },
  { format: 'quote', label: 'Quote', icon: QuoteIcon },
  { format: 'list', label: 'List', icon: ListIcon },
];

interface FormatToolbarProps {
  isPreviewing: boolean;
  isSending: boolean;
  onFormat: (format: TextFormat) => void;
  onTogglePreview: () => void;
}

export function FormatToolbar({
  isPreviewing,
  isSending,
  onFormat,
  onTogglePreview,
}: FormatToolbarProps): ReactElement {
  return (
    <View role="toolbar" aria-label="Formatting" className="-ml-1.5 flex-row gap-0.5">
      {FORMAT_BUTTONS.map(({ format, label, icon }) => (
        <IconButton
          key={format}
          icon={icon}
          label={label}
          iconSize={20}
          color="text-muted"
          disabled={isPreviewing || isSending}
          onPress={() => onFormat(format)}
        />
      ))}
      <IconButton
        icon={EyeIcon}
        label={isPreviewing ? 'Close preview' : 'Preview'}
        iconSize={20}
        variant={isPreviewing ? 'tinted' : 'plain'}
        color={isPreviewing ? undefined : 'text-muted'}
        onPress={onTogglePreview}
      />
    </View>
  );
}
