import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { FormTextField } from '@/components/common/FormTextField';
import { createBundleFormSchema } from '@/domain/favorites/bundles';
import { MAX_BUNDLE_NAME_LENGTH, type Bundle } from '@/domain/favorites/model';
import { createBundle, renameBundle, useFavoritesStore } from '@/storage/favoritesStore';

interface BundleNameDialogProps {
  /** The bundle to rename. Without it, the dialog creates one. */
  bundle?: Bundle;
  onCreated?: (bundleId: string) => void;
  onClose: () => void;
}

/** Visible while it is mounted. */
export function BundleNameDialog({
  bundle,
  onCreated,
  onClose,
}: BundleNameDialogProps): ReactElement {
  const bundles = useFavoritesStore((collection) => collection.bundles);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createBundleFormSchema(bundles.filter(({ id }) => id !== bundle?.id))),
    defaultValues: { name: bundle?.name ?? '' },
  });

  const submitName = handleSubmit(({ name }) => {
    onClose();
    if (bundle) return renameBundle(bundle.id, name);
    const bundleId = createBundle(name);
    onCreated?.(bundleId);
  });

  return (
    <ConfirmDialog
      isVisible
      title={bundle ? 'Rename bundle' : 'New bundle'}
      confirmLabel={bundle ? 'Rename' : 'Create'}
      onConfirm={() => void submitName()}
      onCancel={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Bundle name"
        maxCharacterCount={MAX_BUNDLE_NAME_LENGTH}
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => void submitName()}
      />
    </ConfirmDialog>
  );
}
