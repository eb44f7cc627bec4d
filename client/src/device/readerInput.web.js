import { useLayoutEffect, useMemo } from 'react';

import { guardPage } from './dom/guardPage.js';
import { steerCursor } from './dom/steerCursor.js';

// Here `numberOfLines` would collapse runs of spaces, which may be part of a password.
export const ONE_LINE = { style: { whiteSpace: 'pre' } };

export const UNMIRRORED = {};

export const useGuard = (onTouch) => {
    useLayoutEffect(() => guardPage(onTouch), [onTouch]);
    return {};
};

export const useSteering = (cursor) =>
    useMemo(() => {
        let stop = null;
        return {
            ref: (surface) => {
                stop?.();
                stop = surface && steerCursor(surface, cursor);
            },
        };
    }, [cursor]);

/** A page cannot tell, and always reads line by line. */
export const useScreenReader = () => false;
