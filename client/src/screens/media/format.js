import { MEGABYTE } from '@mayfly/protocol/attachments';

/** "0:07", "4:59". */
export const formatSeconds = (seconds) => {
    const whole = Math.floor(seconds);
    return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
};

export const formatSize = (bytes) =>
    bytes < MEGABYTE ? `${Math.ceil(bytes / 1024)} KB` : `${(bytes / MEGABYTE).toFixed(1)} MB`;
