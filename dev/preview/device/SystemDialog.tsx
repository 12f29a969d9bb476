import type { PropsWithChildren, ReactElement } from 'react';
import { createPortal } from 'react-dom';

export type SystemDialogProps = PropsWithChildren<{
  title: string;
  languageCode: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}>;

/** A modal that a phone's operating system would draw. It is open while it is mounted. */
export function SystemDialog(props: SystemDialogProps): ReactElement {
  return createPortal(
    <dialog
      ref={dialog => dialog?.showModal()}
      className="system-dialog"
      lang={props.languageCode}
      aria-label={props.title}
      onCancel={props.onCancel}>
      <form
        onSubmit={event => {
          event.preventDefault();
          props.onConfirm();
        }}>
        <h2>{props.title}</h2>
        {props.children}
        <footer>
          <button type="button" onClick={props.onCancel}>
            {props.cancelLabel}
          </button>
          <button>{props.confirmLabel}</button>
        </footer>
      </form>
    </dialog>,
    document.body,
  );
}
