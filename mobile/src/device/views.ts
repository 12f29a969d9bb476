import type { Locale } from '@ovoo/core';

/** The view fills its parent, scrolls through the pages and zooms by gesture. */
export interface PdfViewProps {
  path: string;
  accessibilityLabel: string;
  /** 1 fits the page width. */
  scale: number;
  /** Called after loading and on scrolling. `pageNumber` starts at 1. */
  onPageChange: (pageNumber: number, pageCount: number) => void;
  onError: (cause: 'password_required' | 'unreadable') => void;
}

/** A modal picker that is open while it is mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  title: string;
  value: string;
  minimumDate?: string;
  locale: Locale;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (date: string) => void;
  onCancel: () => void;
}
