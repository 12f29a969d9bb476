import { createContext, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { Column } from '../Stack';
import { Dialog, type DialogOptions } from './Dialog';
import { OptionSheet, type OptionSheetOptions } from './OptionSheet';

interface ConfirmationOptions extends Omit<DialogOptions<boolean>, 'actions'> {
  confirmLabel: string;
  isDestructive?: boolean;
}

/** A dialog or sheet resolves to undefined when it is dismissed or replaced by another. */
interface Dialogs {
  showConfirmation: (options: ConfirmationOptions) => Promise<boolean>;
  showDialog: <const Value>(options: DialogOptions<Value>) => Promise<Value | undefined>;
  showOptionSheet: <const Value>(options: OptionSheetOptions<Value>) => Promise<Value | undefined>;
}

const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  return useRequiredContext(DialogsContext, 'DialogsContext');
}

export function DialogProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlay, setOverlay] = useState<ReactElement | null>(null);
  const dismissOverlayRef = useRef<(() => void) | null>(null);

  const dialogs = useMemo<Dialogs>(() => {
    function showOverlay<Value>(
      renderOverlay: (onClose: (value: Value | undefined) => void) => ReactElement,
    ): Promise<Value | undefined> {
      dismissOverlayRef.current?.();
      Keyboard.dismiss();
      return new Promise(resolve => {
        dismissOverlayRef.current = () => resolve(undefined);
        setOverlay(
          renderOverlay(value => {
            setOverlay(null);
            resolve(value);
          }),
        );
      });
    }

    const showDialog: Dialogs['showDialog'] = options =>
      showOverlay(onClose => <Dialog {...options} onClose={onClose} />);

    return {
      showDialog,
      showOptionSheet: options =>
        showOverlay(onClose => <OptionSheet {...options} onClose={onClose} />),
      showConfirmation: async ({ confirmLabel, isDestructive, ...options }) => {
        const variant = isDestructive ? 'danger' : 'primary';
        const actions = [{ value: true, label: confirmLabel, variant }] as const;
        return (await showDialog({ ...options, actions })) ?? false;
      },
    };
  }, []);

  return (
    <DialogsContext value={dialogs}>
      <Column isFlexible collapsable={false} aria-hidden={overlay !== null}>
        {children}
      </Column>
      {overlay}
    </DialogsContext>
  );
}
