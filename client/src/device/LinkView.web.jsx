import { useEffect } from 'react';

/** A browser has no shield to add, and the link's page may not be framed, so it gets a tab. */
export const LinkView = ({ url, onHandedOver }) => {
    useEffect(() => {
        window.open(url, '_blank', 'noopener,noreferrer');
        onHandedOver();
    }, [url, onHandedOver]);
    return null;
};
