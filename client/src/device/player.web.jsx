import { useCallback, useEffect, useState } from 'react';

const EVENTS = ['loadedmetadata', 'play', 'pause', 'timeupdate', 'ended', 'error'];
const FILL = { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' };

// expo-video's web player offers no way to turn off casting, and cannot play without a view.
const createVideo = () => {
    const video = document.createElement('video');
    Object.assign(video.style, FILL);
    return Object.assign(video, {
        playsInline: true,
        preload: 'auto',
        disablePictureInPicture: true,
        disableRemotePlayback: true,
    });
};

const statusOf = (video) => ({
    playing: !video.paused && !video.error,
    position: video.currentTime,
    duration: Number.isFinite(video.duration) ? video.duration : 0,
    failed: Boolean(video.error),
    aspect: video.videoWidth / video.videoHeight || undefined,
});

/** Plays a video or a voice. `picture` is the element that shows a video's frames. */
export const usePlayer = (uri) => {
    const [video] = useState(createVideo);
    const [status, setStatus] = useState(() => statusOf(video));
    const attach = useCallback((holder) => holder?.append(video), [video]);

    useEffect(() => {
        const update = () => setStatus(statusOf(video));
        EVENTS.forEach((event) => video.addEventListener(event, update));
        video.src = uri;
        return () => {
            EVENTS.forEach((event) => video.removeEventListener(event, update));
            // Drops what it has buffered and decoded.
            video.removeAttribute('src');
            video.load();
        };
    }, [video, uri]);

    return {
        ...status,
        // It rejects when a pause comes first; a real failure is an event.
        play: () => video.play().catch(() => {}),
        pause: () => video.pause(),
        seek: (position) => {
            video.currentTime = position;
        },
        picture: <div data-testid="video" ref={attach} style={FILL} />,
    };
};
