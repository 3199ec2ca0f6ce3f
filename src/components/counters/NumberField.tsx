import type { ComponentProps, ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from '@/components/common/FormTextField';

export function NumberField<Values extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Values, Output>>,
): ReactElement {
  return <FormTextField inputMode="numeric" selectTextOnFocus {...props} />;
}
