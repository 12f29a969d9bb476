import { formatKilometers, getCategoryLabel, type CategoryId, type Locale } from '@ovoo/core';
import { format } from 'date-fns/format';
import { ko } from 'date-fns/locale/ko';
import { mn } from 'date-fns/locale/mn';
import { parseISO } from 'date-fns/parseISO';
import type { Clock } from '../device';

const LOCALE_FORMATS = {
  ko: {
    dateLocale: ko,
    date: 'yyyy년 M월 d일',
    monthDay: 'M월 d일',
    day: 'M월 d일 (EEE)',
    kilometerUnit: 'km',
    hourUnit: '시간',
    minuteUnit: '분',
  },
  mn: {
    dateLocale: mn,
    date: 'yyyy.MM.dd',
    monthDay: 'MM.dd',
    day: 'MM.dd, EEE',
    kilometerUnit: 'км',
    hourUnit: '\u00a0ц',
    minuteUnit: '\u00a0мин',
  },
} as const;

const BYTES_PER_KIB = 1024;

/** A `localDate` is `YYYY-MM-DD`. A `timeMs` is shown in the device's time zone. */
export interface Formatters {
  locale: Locale;
  formatDate: (localDate: string) => string;
  formatMonthDay: (localDate: string) => string;
  /** Month, day and weekday. */
  formatDay: (localDate: string) => string;
  formatDateRange: (startDate: string, endDate: string) => string;
  formatTime: (timeMs: number) => string;
  formatDateTime: (timeMs: number) => string;
  formatDuration: (durationMs: number) => string;
  formatCount: (count: number) => string;
  /** Kilometers with one decimal and the unit. */
  formatDistance: (lengthM: number) => string;
  formatFileSize: (byteCount: number) => string;
  formatCategory: (categoryId: CategoryId) => string;
}

/** Both languages use a comma. Hermes's `Intl` crosses into Java for each call on Android. */
function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+(?!\d))/g, ',');
}

export function createFormatters(
  locale: Locale,
  clock: Pick<Clock, 'getUtcOffsetMinutes'>,
): Formatters {
  const formats = LOCALE_FORMATS[locale];

  function formatLocal(localIsoText: string, pattern: string): string {
    return format(parseISO(localIsoText), pattern, { locale: formats.dateLocale });
  }

  function formatInstant(timeMs: number, pattern: string): string {
    const shiftedTime = new Date(timeMs + clock.getUtcOffsetMinutes(timeMs) * 60_000);
    return formatLocal(shiftedTime.toISOString().replace('Z', ''), pattern);
  }

  return {
    locale,
    formatDate: localDate => formatLocal(localDate, formats.date),
    formatMonthDay: localDate => formatLocal(localDate, formats.monthDay),
    formatDay: localDate => formatLocal(localDate, formats.day),
    formatDateRange: (startDate, endDate) => {
      const startText = formatLocal(startDate, formats.date);
      if (startDate === endDate) return startText;
      const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
      return `${startText} – ${formatLocal(endDate, isSameYear ? formats.monthDay : formats.date)}`;
    },
    formatTime: timeMs => formatInstant(timeMs, 'HH:mm'),
    formatDateTime: timeMs => formatInstant(timeMs, `${formats.date} HH:mm`),
    formatDuration: durationMs => {
      const totalMinutes = Math.round(Math.max(0, durationMs) / 60_000);
      const hours = Math.floor(totalMinutes / 60);
      const minuteText = `${totalMinutes % 60}${formats.minuteUnit}`;
      return hours === 0 ? minuteText : `${hours}${formats.hourUnit} ${minuteText}`;
    },
    formatCount: count => groupDigits(String(count)),
    formatDistance: lengthM => `${groupDigits(formatKilometers(lengthM))} ${formats.kilometerUnit}`,
    formatFileSize: byteCount => {
      const sizeKib = Math.ceil(byteCount / BYTES_PER_KIB);
      return sizeKib < 1000 ? `${sizeKib} KB` : `${(sizeKib / BYTES_PER_KIB).toFixed(1)} MB`;
    },
    formatCategory: categoryId => getCategoryLabel(categoryId, locale),
  };
}
