import { useState } from 'react';

import { Picture } from '../../media/Picture.jsx';
import { Stage } from './Stage.jsx';
import { Unshown } from './Unshown.jsx';

export const PictureView = ({ file, label = 'Photo', isPage, masked, hidden, onUse }) => {
    const [aspect, setAspect] = useState();
    const [failed, setFailed] = useState(false);
    return failed ? (
        <Unshown what="picture" />
    ) : (
        <Stage masked={masked} hidden={hidden} aspect={aspect} isPage={isPage} onUse={onUse}>
            {!hidden && (
                <Picture
                    uri={file.uri}
                    label={label}
                    onLoad={({ source }) => setAspect(source.width / source.height)}
                    onError={() => setFailed(true)}
                />
            )}
        </Stage>
    );
};
