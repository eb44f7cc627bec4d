<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <meta name="description" content="Encrypted messages that can be read once." />
        <!-- A browser's translator would send an opened message to its maker. -->
        <meta name="google" content="notranslate" />
        <title>Mayfly</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                overflow: hidden;
            }
            #root {
                display: flex;
            }
            /* Rows run edge to edge, so a ring outside them would be cut off. */
            :focus-visible {
                outline-offset: -2px;
            }
            /* Paper rounds and clips the view around a button, and the ring must follow it. */
            button:focus-visible {
                border-radius: inherit;
            }
            /* Fields show focus by their own border. */
            input:focus-visible,
            textarea:focus-visible {
                outline: none;
            }
            /* The composer grows with its text, as a phone's multi-line input does. */
            textarea[data-grows] {
                field-sizing: content;
            }
        </style>
    </head>
    <body translate="no">
        <noscript
            >Mayfly seals and opens messages in your browser, so it needs JavaScript.</noscript
        >
        <div id="root"></div>
    </body>
</html>
