import { MINUTE_MS } from '@mayfly/protocol/limits';
import dayjs from 'dayjs';
import { useEffect, useState } from 'react';

const startOfToday = () => dayjs().startOf('day').valueOf();

/** The start of today. It changes at midnight, so that "9:30" turns into "Yesterday". */
export const useToday = () => {
    const [today, setToday] = useState(startOfToday);
    useEffect(() => {
        // One timer until midnight would be late by however long the device slept.
        const timer = setInterval(() => setToday(startOfToday()), MINUTE_MS);
        return () => clearInterval(timer);
    }, []);
    return today;
};
