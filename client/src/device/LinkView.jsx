import { WebView } from 'react-native-webview';

// The library hands whatever is not on this list to the system, which would open it.
const EVERY_ORIGIN = ['*'];

/** The server's page for the link at `url`, in a web view that keeps nothing and loads no other. */
export const LinkView = ({ url, style, renderLoading, onError }) => {
    const [page, key] = url.split('#');
    const embedded = `${page}?embedded`;
    return (
        <WebView
            testID="link-view"
            source={{ uri: `${embedded}#${key}` }}
            originWhitelist={EVERY_ORIGIN}
            onShouldStartLoadWithRequest={(request) => request.url.split('#')[0] === embedded}
            incognito
            cacheEnabled={false}
            allowsLinkPreview={false}
            textInteractionEnabled={false}
            setSupportMultipleWindows={false}
            bounces={false}
            startInLoadingState
            renderLoading={renderLoading}
            // Without a handler the library logs the event, and with it the link's key.
            onError={() => onError()}
            onHttpError={() => onError()}
            style={style}
        />
    );
};
