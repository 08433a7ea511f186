import type { Language } from '@sycee/domain/errors';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enGB } from 'date-fns/locale/en-GB';
import { zhCN } from 'date-fns/locale/zh-CN';

type When = string | number | Date;

const conventions = {
  en: { locale: enGB, date: 'd MMM yyyy', shortDate: 'd MMM', recentDays: ['Today', 'Yesterday'] },
  zh: { locale: zhCN, date: 'yyyy年M月d日', shortDate: 'M月d日', recentDays: ['今天', '昨天'] },
};

/** Dates in the phone's time zone. */
export function dateFormats(language: Language) {
  const { locale, recentDays, ...patterns } = conventions[language];
  const daysAgo = (when: When) => differenceInCalendarDays(Date.now(), when);
  const time = (when: When) => format(when, 'HH:mm');
  const date = (when: When) => format(when, patterns.date, { locale });
  const formatShortDate = (when: When) => format(when, patterns.shortDate, { locale });
  return {
    time,
    date,
    dateTime: (when: When) => `${date(when)} ${time(when)}`,
    /** A heading over a day's rows. */
    day: (when: When) => recentDays[daysAgo(when)] ?? date(when),
    /** The time if it was today, else the day. */
    brief: (when: When) => (daysAgo(when) === 0 ? time(when) : formatShortDate(when)),
    /** The time, preceded by the day unless it is today. */
    formatTimestamp: (when: When) =>
      daysAgo(when) === 0 ? time(when) : `${formatShortDate(when)} ${time(when)}`,
    duration: (seconds: number) => formatDistanceStrict(0, Math.max(1, seconds) * 1000, { locale }),
  };
}

/** `14:32` */
export function formatCountdown(ms: number): string {
  const seconds = Math.max(0, Math.ceil(ms / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
