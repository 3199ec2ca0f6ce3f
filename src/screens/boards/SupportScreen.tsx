import MailCheckIcon from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { EmptyState } from '@/components/common/EmptyState';
import { FormScrollView } from '@/components/common/FormScrollView';
import { FormTextField } from '@/components/common/FormTextField';
import { Notice } from '@/components/common/Notice';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { ConnectionBanner } from '@/components/data/ConnectionBanner';
import { MAX_SUPPORT_MESSAGE_LENGTH } from '@/domain/boards/forms';
import { useSupportForm } from '@/hooks/boards/useSupportForm';
import type { RootScreenProps } from '@/navigation/types';

export function SupportScreen({ navigation }: RootScreenProps<'Support'>): ReactElement {
  const { control, guard, isSending, sentValues, errorMessage, sendMessage } = useSupportForm();
  return (
    <Screen
      header={
        <StackHeader
          title="Contact support"
          banner={<ConnectionBanner message="Connect to send" />}
        />
      }
    >
      {sentValues ? (
        <EmptyState
          icon={MailCheckIcon}
          title="Message sent"
          message={
            sentValues.email
              ? `Thank you. Our answer will go to ${sentValues.email}.`
              : 'Thank you for writing to us.'
          }
          action={{ label: 'Done', onPress: () => navigation.goBack() }}
        />
      ) : (
        <FormScrollView
          actions={
            <>
              {errorMessage && (
                <Notice tone="danger" message={errorMessage} isInBar className="w-full" />
              )}
              <Button
                label="Send message"
                isLoading={isSending}
                onPress={sendMessage}
                className="grow"
              />
            </>
          }
        >
          <AppText variant="secondary" className="px-1">
            This goes to Woolwren’s team, with your username and the app’s version. For your Ravelry
            account or a purchase there, contact Ravelry.
          </AppText>
          <FormTextField
            control={control}
            name="message"
            label="Message"
            placeholder="What happened, or what would you like?"
            maxCharacterCount={MAX_SUPPORT_MESSAGE_LENGTH}
            multiline
          />
          <FormTextField
            control={control}
            name="email"
            label="Your email (optional)"
            hint="Ravelry doesn’t share your address, so we need it to answer you."
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        </FormScrollView>
      )}
      <ConfirmDialog {...guard.dialogProps} />
    </Screen>
  );
}
