import dayjs from 'dayjs';

const WEEK_DAYS = 7;

// Making a format is slow, and these follow the user's language and 12- or 24-hour clock.
const formatter = (options) => {
    const format = new Intl.DateTimeFormat(undefined, options);
    return (time) => format.format(new Date(time));
};

export const formatClock = formatter({ hour: 'numeric', minute: '2-digit' });
export const formatDate = formatter({ day: 'numeric', month: 'short', year: 'numeric' });
const formatDateThisYear = formatter({ day: 'numeric', month: 'short' });
const formatWeekday = formatter({ weekday: 'long' });

const daysAgo = (time, now) => dayjs(now).startOf('day').diff(dayjs(time).startOf('day'), 'day');

/** "Today", "Yesterday", a weekday within the week, else a date. */
export const formatDay = (time, now = Date.now()) => {
    const days = daysAgo(time, now);
    if (days === 0) {
        return 'Today';
    }
    if (days === 1) {
        return 'Yesterday';
    }
    if (days > 0 && days < WEEK_DAYS) {
        return formatWeekday(time);
    }
    return dayjs(time).isSame(now, 'year') ? formatDateThisYear(time) : formatDate(time);
};

/** For a list row: the time today, else the day. */
export const formatRecent = (time, now = Date.now()) =>
    daysAgo(time, now) === 0 ? formatClock(time) : formatDay(time, now);

export const formatMoment = (time, now = Date.now()) =>
    `${formatDay(time, now)}, ${formatClock(time)}`;
