<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="description" content="It can be read once, and is then destroyed." />
        <title>A sealed message · Mayfly</title>
        <!-- style -->
    </head>
    <body>
        <header id="header">Mayfly</header>
        <noscript>
            <p class="banner warning">
                This page needs JavaScript, because messages are sealed and opened on your device.
            </p>
        </noscript>
        <!-- body -->
    </body>
</html>
