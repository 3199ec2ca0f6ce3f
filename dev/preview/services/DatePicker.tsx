import type { CSSProperties, ReactElement } from 'react';

import type { DatePickerProps } from '@/services/datePicker';

const DIALOG_STYLE: CSSProperties = {
  margin: 'auto',
  padding: 20,
  border: 0,
  borderRadius: 16,
  font: '16px system-ui',
};

const CONTROL_STYLE: CSSProperties = { minHeight: 44, padding: '0 12px', font: 'inherit' };

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return (
    <dialog ref={openDialog} style={DIALOG_STYLE} onCancel={props.onCancel}>
      <form action={(form) => props.onSelect(String(form.get('date')))}>
        <label style={{ display: 'grid', gap: 12, width: 240 }}>
          <strong>{props.title}</strong>
          <input
            required
            type="date"
            name="date"
            defaultValue={props.value}
            min={props.minimumDate}
            max={props.maximumDate}
            style={CONTROL_STYLE}
          />
        </label>
        <div style={{ display: 'flex', justifyContent: 'flex-end', gap: 8, marginTop: 12 }}>
          <button type="button" style={CONTROL_STYLE} onClick={props.onCancel}>
            Cancel
          </button>
          <button style={CONTROL_STYLE}>Done</button>
        </div>
      </form>
    </dialog>
  );
}
