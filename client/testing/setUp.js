import { configure } from '@testing-library/react-native';

const FRAME_MS = 16;

// A real server answers in its own time, on a machine that may be busy.
configure({ asyncUtilTimeout: 20_000 });

// The preset's frames come without a pause, so one animation would take a whole core.
global.requestAnimationFrame = (draw) => setTimeout(() => draw(Date.now()), FRAME_MS);

// Socket events change the screen at moments that no `act` could wrap.
beforeEach(() => {
    global.IS_REACT_ACT_ENVIRONMENT = false;
});
