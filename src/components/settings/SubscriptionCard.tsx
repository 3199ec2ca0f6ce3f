import CheckIcon from 'lucide-react-native/icons/check';
import type { ComponentProps, ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { describeOffer, describeSubscription } from '@/domain/subscription';
import { useOpenLink } from '@/hooks/links/useOpenLink';
import { useSubscription, type BillingOutcome } from '@/hooks/settings/useSubscription';

import { SubscriptionPanel } from './SubscriptionPanel';

const MANAGEMENT_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

const OUTCOME_NOTICES: Record<BillingOutcome, ComponentProps<typeof Notice> | null> = {
  purchased: null,
  cancelled: null,
  restored: { tone: 'success', icon: CheckIcon, message: 'Your subscription is restored.' },
  nothingToRestore: {
    tone: 'warning',
    message: 'This app store account has no active subscription.',
  },
  refused: {
    tone: 'danger',
    message: 'The app store declined the purchase. Check your payment method.',
  },
  unavailable: { tone: 'warning', message: 'Purchases aren’t available on this phone.' },
  unreachable: {
    tone: 'warning',
    message: 'The app store didn’t answer. Check your connection and try again.',
  },
};

export function SubscriptionCard(): ReactElement {
  const { entitlement, productQuery, pendingAction, outcome, startAction } = useSubscription();
  const openLink = useOpenLink();
  const product = productQuery.data;
  const noticeProps = outcome && OUTCOME_NOTICES[outcome];
  const notice = noticeProps && <Notice {...noticeProps} className="bg-surface" />;
  const restoreButton = (
    <Button
      label="Restore"
      variant="surface"
      isLoading={pendingAction === 'restore'}
      disabled={pendingAction === 'purchase'}
      onPress={() => startAction('restore')}
      className="grow"
    />
  );

  if (entitlement?.adFree) {
    const status = entitlement.inTrial ? 'Free trial' : 'Active';
    return (
      <SubscriptionPanel
        {...describeSubscription(entitlement, product, new Date())}
        badge={<Badge label={status} tone="success" icon={CheckIcon} className="self-center" />}
        notice={notice}
      >
        <Button
          label="Manage"
          aria-label="Manage subscription"
          variant="surface"
          onPress={() => openLink(MANAGEMENT_URL)}
          className="grow"
        />
        {restoreButton}
      </SubscriptionPanel>
    );
  }

  if (product) {
    return (
      <SubscriptionPanel
        {...describeOffer(product, entitlement, new Date())}
        badge={entitlement && <Badge label="Expired" tone="warning" className="self-center" />}
        notice={notice}
      >
        <Button
          label="Subscribe"
          isLoading={pendingAction === 'purchase'}
          disabled={pendingAction === 'restore'}
          onPress={() => startAction('purchase')}
          className="grow-[8]"
        />
        {restoreButton}
      </SubscriptionPanel>
    );
  }

  if (product === null) {
    return (
      <SubscriptionPanel
        title="Ad-free subscription"
        summary="Subscriptions are not available in this build. Every feature is yours to use without one."
      />
    );
  }

  if (productQuery.isError) {
    return (
      <SubscriptionPanel
        title="Go ad-free"
        summary="The price didn’t load from the app store. Check your connection and try again."
        notice={notice}
      >
        <Button label="Retry" onPress={() => void productQuery.refetch()} className="grow-[8]" />
        {restoreButton}
      </SubscriptionPanel>
    );
  }

  // The placeholder has the height of the offer's buttons and terms, so the rows below stay still.
  return (
    <SubscriptionPanel title="Go ad-free" summary="Getting the price from the app store…">
      <View accessible role="progressbar" aria-label="Loading" className="grow gap-3">
        <View className="h-[52px] rounded-full bg-primary-tint" />
        <View className="h-9 justify-around">
          <View className="h-2.5 rounded-full bg-primary-tint" />
          <View className="h-2.5 w-2/3 rounded-full bg-primary-tint" />
        </View>
      </View>
    </SubscriptionPanel>
  );
}
