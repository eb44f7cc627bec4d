import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Keeps a PDF open while mounted, and answers each `page` with `onPage({number, count, uri, text})`
 * or `onFailed('pdf_password' | 'pdf_damaged')`.
 */
export const usePdfPages = (openPdf, { size, read, page, onPage, onFailed }) => {
    const [pdf, setPdf] = useState(null);
    const readRange = useEffectEvent((...range) => read(...range));
    const succeed = useEffectEvent((rendered) => onPage(rendered));
    const fail = useEffectEvent(({ name }) =>
        onFailed(name === 'PasswordException' ? 'pdf_password' : 'pdf_damaged'),
    );

    useEffect(() => {
        const opened = openPdf({ size, read: (...range) => readRange(...range) });
        setPdf(opened);
        return () => {
            opened.close();
        };
    }, [openPdf, size]);

    useEffect(() => {
        let isWanted = true;
        pdf?.render(page).then(
            (rendered) => isWanted && succeed(rendered),
            (error) => isWanted && fail(error),
        );
        return () => {
            isWanted = false;
        };
    }, [pdf, page]);
};
