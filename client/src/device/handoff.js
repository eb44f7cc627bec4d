import { requireOptionalNativeModule } from 'expo';

// client/native. The app works without it, less the assistant and the share sheet.
const native = requireOptionalNativeModule('Handoff');

/** Text that the system hands the app. It comes in memory, never in a URL or a file. */
export const handoff = {
    /** Reports each `{kind: 'dictation' | 'share', text, recipient?}` once, even one that came earlier. */
    subscribe: (callback) => {
        const take = () => {
            const item = native?.take();
            if (item) {
                callback(item);
            }
        };
        const subscription = native?.addListener('onOffer', take);
        take();
        return () => subscription?.remove();
    },

    /** Tells the extensions, which run without the app, the one server whose pages they may load. */
    shareServer: (url) => native?.shareServer(url),
};
