import { useEffect, useEffectEvent } from 'react';

import { usePlayer } from '../../../device/player';
import { PlayerControls } from '../../media/PlayerControls.jsx';
import { Empty } from '../../parts/States.jsx';
import { Stage } from './Stage.jsx';
import { Unshown } from './Unshown.jsx';

/** A video or a voice. It waits for Play, since the reader may not be alone. */
export const PlayerView = ({ type, file, masked, hidden, onUse, onPlaying }) => {
    const player = usePlayer(file.uri);
    const pause = useEffectEvent(() => player.pause());

    useEffect(() => {
        onPlaying(player.playing);
    }, [onPlaying, player.playing]);

    // A headset's button can start it again while it is hidden.
    useEffect(() => {
        if (hidden && player.playing) {
            pause();
        }
    }, [hidden, player.playing]);

    if (player.failed) {
        return <Unshown what="recording" />;
    }
    return (
        <>
            {type === 'video' ? (
                <Stage masked={masked} hidden={hidden} aspect={player.aspect} onUse={onUse}>
                    {player.picture}
                </Stage>
            ) : (
                <Empty icon="microphone-outline" title="Voice message">
                    Play it as often as you like. Closing destroys it.
                </Empty>
            )}
            <PlayerControls player={player} />
        </>
    );
};
