import { useNavigation } from '@react-navigation/native';
import TrashIcon from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { FormScrollView } from '@/components/common/FormScrollView';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { StackHeader } from '@/components/common/StackHeader';
import { useDiscardGuard } from '@/hooks/common/useDiscardGuard';

interface RecordFormProps<Values extends FieldValues, Output> {
  recordType: 'counter' | 'repeat' | 'reminder';
  isNew: boolean;
  form: UseFormReturn<Values, unknown, Output>;
  onSave: (values: Output) => void;
  /** Says what a deletion removes. */
  deleteMessage: string;
  onDelete: () => void;
  children: ReactNode;
}

/** The screen around the fields of a counter, repeat or reminder. Saving or deleting closes it. */
export function RecordForm<Values extends FieldValues, Output>({
  recordType,
  isNew,
  form,
  onSave,
  deleteMessage,
  onDelete,
  children,
}: RecordFormProps<Values, Output>): ReactElement {
  const navigation = useNavigation();
  const guard = useDiscardGuard(useFormState({ control: form.control }).isDirty);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isCommitted = useRef(false);

  /** Ignores a second tap that arrives before the screen has closed. */
  function commitAndClose(commit: () => void): void {
    if (isCommitted.current) return;
    isCommitted.current = true;
    setIsConfirmingDeletion(false);
    commit();
    guard.allowLeaving();
    navigation.goBack();
  }

  function submitForm(): void {
    void form.handleSubmit((values) => commitAndClose(() => onSave(values)))();
  }

  return (
    <Screen
      header={
        <StackHeader
          title={`${isNew ? 'New' : 'Edit'} ${recordType}`}
          actions={
            !isNew && (
              <IconButton
                icon={TrashIcon}
                label={`Delete ${recordType}`}
                onPress={() => setIsConfirmingDeletion(true)}
              />
            )
          }
        />
      }
    >
      <FormScrollView actions={<Button label="Save" onPress={submitForm} className="grow" />}>
        {children}
      </FormScrollView>
      <ConfirmDialog {...guard.dialogProps} />
      <ConfirmDialog
        isVisible={isConfirmingDeletion}
        isDestructive
        title={`Delete this ${recordType}?`}
        message={deleteMessage}
        confirmLabel="Delete"
        onConfirm={() => commitAndClose(onDelete)}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}
