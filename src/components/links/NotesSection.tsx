import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Card } from '@/components/common/Card';
import { MarkdownView } from '@/components/common/markdown/MarkdownView';
import { SectionTitle } from '@/components/common/SectionTitle';
import { useOpenLink } from '@/hooks/links/useOpenLink';

interface NotesSectionProps {
  title: string;
  /** Markdown. */
  notes: string;
}

/** Notes whose links and images open in the app. Renders nothing for blank `notes`. */
export function NotesSection({ title, notes }: NotesSectionProps): ReactElement | null {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  if (notes.trim() === '') return null;
  return (
    <>
      <SectionTitle title={title} />
      <Card>
        <MarkdownView
          source={notes}
          onLinkPress={openLink}
          onImagePress={(url) =>
            navigation.navigate('PhotoViewer', { photos: [{ url }], initialIndex: 0 })
          }
        />
      </Card>
    </>
  );
}
