import { useState } from 'react';
import type { PinMarker } from '../../database/pinRepository';

/** The pins under one tap on the map. The card shows one of them at a time. */
export interface PinSelection {
  pinId: string | null;
  /** From 1 to `pinCount`. */
  pinNumber: number;
  pinCount: number;
  selectPins: (pins: readonly PinMarker[]) => void;
  showNextPin: () => void;
}

/** A pin that is no longer in `visiblePins` leaves the selection. */
export function usePinSelection(visiblePins: readonly PinMarker[]): PinSelection {
  const [selection, setSelection] = useState({ pins: [] as readonly PinMarker[], index: 0 });
  const pins = selection.pins.filter(({ id }) => visiblePins.some(pin => pin.id === id));
  const index = selection.index < pins.length ? selection.index : 0;
  return {
    pinId: pins[index]?.id ?? null,
    pinNumber: index + 1,
    pinCount: pins.length,
    selectPins: selectedPins => setSelection({ pins: selectedPins, index: 0 }),
    showNextPin: () => setSelection({ pins, index: index + 1 }),
  };
}
