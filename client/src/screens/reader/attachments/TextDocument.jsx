import { useMemo, useState } from 'react';

import { pagesOf } from '../../../messaging/attachments/textPages.js';
import { DocumentText } from './DocumentText.jsx';
import { Pager } from './Pager.jsx';

export const TextDocument = ({ text, ...props }) => {
    const pages = useMemo(() => pagesOf(text), [text]);
    const [page, setPage] = useState(1);
    return (
        <>
            <DocumentText key={page} {...props} text={pages[page - 1]} />
            {pages.length > 1 && (
                <Pager page={page} count={pages.length} onTurn={setPage} onUse={props.onUse} />
            )}
        </>
    );
};
