const SECOND = 1000;
const MINUTE = 60 * SECOND;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

// The day as YYYY-MM-DD in UTC, so that every phone and server agrees on it.
const utcDay = time => new Date(time).toISOString().slice(0, 10);

export {SECOND, MINUTE, HOUR, DAY, utcDay};
