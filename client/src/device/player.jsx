import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

const TICK_SECONDS = 0.25;
const EVENTS = ['statusChange', 'playingChange', 'timeUpdate', 'sourceLoad', 'playToEnd'];
const NO_FULL_SCREEN = { enable: false };

const statusOf = (player) => ({
    playing: player.playing,
    position: player.currentTime,
    duration: player.duration,
    failed: player.status === 'error',
});

/** Plays a video or a voice. `picture` is the element that shows a video's frames. */
export const usePlayer = (uri) => {
    const player = useVideoPlayer({ uri, useCaching: false }, (created) => {
        created.timeUpdateEventInterval = TICK_SECONDS;
        created.allowsExternalPlayback = false;
        created.showNowPlayingNotification = false;
        created.staysActiveInBackground = false;
    });
    const [status, setStatus] = useState(() => statusOf(player));

    useEffect(() => {
        const update = () => setStatus(statusOf(player));
        const subscriptions = EVENTS.map((event) => player.addListener(event, update));
        update();
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, [player]);

    return {
        ...status,
        play: () => player.play(),
        pause: () => player.pause(),
        seek: (position) => {
            player.currentTime = position;
            setStatus((before) => ({ ...before, position }));
        },
        // Each of these would show frames outside the shield, or let the system copy from them.
        picture: (
            <VideoView
                testID="video"
                player={player}
                style={StyleSheet.absoluteFill}
                surfaceType="textureView"
                nativeControls={false}
                fullscreenOptions={NO_FULL_SCREEN}
                allowsPictureInPicture={false}
                allowsVideoFrameAnalysis={false}
            />
        ),
    };
};
