import BanIcon from 'lucide-react-native/icons/ban';
import CornerUpLeftIcon from 'lucide-react-native/icons/corner-up-left';
import FlagIcon from 'lucide-react-native/icons/flag';
import QuoteIcon from 'lucide-react-native/icons/quote';
import Share2Icon from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';

import { useAccount } from '@/api/accountScope';
import { type MenuOption, OptionMenu } from '@/components/common/OptionMenu';
import { showToast } from '@/components/common/showToast';
import { appendQuote } from '@/domain/boards/formatting';
import { getAuthorName, getPostUrl, type Post, type Topic } from '@/domain/boards/topics';
import { useShareText } from '@/hooks/common/useShareText';
import { blockMember, unblockMember, useIsBlocked } from '@/storage/blockedMemberStore';
import { updateReplyDraft } from '@/storage/replyDraftStore';

import { ReportDialog } from './ReportDialog';

type PostAction = 'reply' | 'quote' | 'share' | 'report' | 'block' | 'unblock';

interface PostActionsProps {
  topic: Topic;
  /** The post whose menu is open. */
  post: Post | null;
  onClose: () => void;
}

function usePostOptions(topic: Topic, post: Post | null): MenuOption<PostAction>[] {
  const { username } = useAccount();
  const author = post?.author;
  const isBlocked = useIsBlocked(author);
  const options: MenuOption<PostAction>[] = [];
  if (!topic.isLocked) {
    options.push(
      { value: 'reply', label: 'Reply to this post', icon: CornerUpLeftIcon },
      { value: 'quote', label: 'Quote in reply', icon: QuoteIcon },
    );
  }
  options.push({ value: 'share', label: 'Share link', icon: Share2Icon });
  if (author === username) return options;
  options.push({ value: 'report', label: 'Report post', icon: FlagIcon });
  if (!author) return options;
  return options.concat(
    isBlocked
      ? { value: 'unblock', label: `Unblock ${author}`, icon: BanIcon }
      : { value: 'block', label: `Block ${author}`, icon: BanIcon, isDestructive: true },
  );
}

function blockWithUndo(username: string): void {
  blockMember(username);
  showToast({
    message: `Blocked ${username}. Their posts are collapsed on this phone.`,
    action: { label: 'Undo', onPress: () => unblockMember(username) },
  });
}

/** A post's menu, and the report dialog that it opens. */
export function PostActions({ topic, post, onClose }: PostActionsProps): ReactElement {
  const { userId } = useAccount();
  const shareText = useShareText();
  const [sharedPost, setSharedPost] = useState<Post | null>(null);
  const [reportedPost, setReportedPost] = useState<Post | null>(null);
  const menuPost = post ?? sharedPost;
  const options = usePostOptions(topic, menuPost);

  /** iOS presents the share sheet from the menu, so closing the menu first would dismiss both. */
  async function sharePost(target: Post): Promise<void> {
    setSharedPost(target);
    await shareText(getPostUrl(topic, target.number));
    setSharedPost(null);
  }

  function closeMenu(): void {
    setSharedPost(null);
    onClose();
  }

  function runAction(action: PostAction, target: Post): void {
    const { id, number, author, body } = target;
    switch (action) {
      case 'reply':
      case 'quote':
        return updateReplyDraft(userId, topic.id, ({ text }) => ({
          parent: { id, number, author },
          text: action === 'quote' ? appendQuote(text, body) : text,
        }));
      case 'share':
        return void sharePost(target);
      case 'report':
        return setReportedPost(target);
      case 'block':
        return blockWithUndo(getAuthorName(target));
      case 'unblock':
        return unblockMember(getAuthorName(target));
    }
  }

  return (
    <>
      {menuPost && (
        <OptionMenu
          isVisible
          title={`${getAuthorName(menuPost)} #${menuPost.number}`}
          options={options}
          onSelect={(action) => runAction(action, menuPost)}
          onClose={closeMenu}
        />
      )}
      {reportedPost && (
        <ReportDialog topic={topic} post={reportedPost} onClose={() => setReportedPost(null)} />
      )}
    </>
  );
}
