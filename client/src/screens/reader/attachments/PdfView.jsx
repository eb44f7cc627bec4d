import { useState } from 'react';

import { PdfEngine } from '../../../device/pdf/PdfEngine';
import { IconButton } from '../../parts/Button.jsx';
import { Loading } from '../../parts/States.jsx';
import { READER_THEME } from '../theme.js';
import { DocumentText } from './DocumentText.jsx';
import { Pager } from './Pager.jsx';
import { PictureView } from './PictureView.jsx';
import { Unshown } from './Unshown.jsx';

/** One page at a time, however long the PDF is: as a picture, or as words for a screen reader. */
export const PdfView = ({ file, ...props }) => {
    const [page, setPage] = useState(1);
    const [drawn, setDrawn] = useState(null);
    const [failedPage, setFailedPage] = useState(null);
    const [asWords, setAsWords] = useState(false);

    const body = () => {
        if (failedPage === page) {
            return <Unshown what="page" />;
        }
        if (!drawn) {
            return <Loading label="Drawing the page" />;
        }
        return asWords ? (
            <DocumentText
                key={drawn.number}
                {...props}
                text={drawn.text.trim() || 'This page has only pictures.'}
            />
        ) : (
            <PictureView {...props} isPage file={drawn} label={`Page ${drawn.number}`} />
        );
    };
    const switchButton = (
        <IconButton
            icon={asWords ? 'file-image-outline' : 'text'}
            label={asWords ? 'Show the page' : 'Show only the words'}
            iconColor={READER_THEME.colors.onSurface}
            onPress={() => setAsWords(!asWords)}
        />
    );

    return (
        <>
            <PdfEngine
                file={file}
                page={page}
                onPage={setDrawn}
                onFailed={() => setFailedPage(page)}
            />
            {body()}
            {drawn && (
                <Pager
                    page={page}
                    count={drawn.count}
                    left={switchButton}
                    onTurn={setPage}
                    onUse={props.onUse}
                />
            )}
        </>
    );
};
