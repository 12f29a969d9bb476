import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Returns `value` as of the screen's last focused render, so a hidden screen skips its updates. */
export function useFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && value !== focusedValue) setFocusedValue(value);
  return focusedValue;
}
