/* The Default and Night palettes of LOOK.md. */
:root {
    --background: #ffffff;
    --header: #e4e5e9;
    --row: #eff2ff;
    --hairline: #cdd2e2;
    --outline: #767c8c;
    --text: #171a23;
    --quiet: #525868;
    --primary: #2848c0;
    --on-primary: #ffffff;
    --error: #b3261e;
    --error-ground: #fce8e6;
    --on-error-ground: #7a1710;
    --warning-ground: #fff2cf;
    --on-warning-ground: #5a4100;
}

@media (prefers-color-scheme: dark) {
    :root {
        --background: #101218;
        --header: #23262f;
        --row: #191e2e;
        --hairline: #333949;
        --outline: #7f8698;
        --text: #eceef5;
        --quiet: #a9afc0;
        --primary: #a9baff;
        --on-primary: #0e1c57;
        --error: #ffb0a8;
        --error-ground: #47191a;
        --on-error-ground: #ffdad6;
        --warning-ground: #3a2f0e;
        --on-warning-ground: #ffe29a;
    }
}

* {
    box-sizing: border-box;
    margin: 0;
}

[hidden] {
    display: none !important;
}

body {
    display: flex;
    flex-direction: column;
    min-height: 100dvh;
    background: var(--background);
    color: var(--text);
    font:
        1rem/1.45 system-ui,
        sans-serif;
}

#header {
    padding: 16px;
    border-bottom: 1px solid var(--hairline);
    background: var(--header);
    font-size: 1.0625rem;
    font-weight: 600;
    text-align: center;
}

main {
    display: flex;
    flex-direction: column;
    gap: 16px;
    width: 100%;
    max-width: 720px;
    margin: 0 auto;
    padding: 16px;
}

h1 {
    font-size: 1.25rem;
    font-weight: 600;
}

.quiet {
    color: var(--quiet);
    font-size: 0.875rem;
}

.banner {
    padding: 10px 16px;
    border-radius: 12px;
    font-size: 0.875rem;
}

.banner:empty {
    display: none;
}

.warning {
    background: var(--warning-ground);
    color: var(--on-warning-ground);
}

.error {
    background: var(--error-ground);
    color: var(--on-error-ground);
}

button {
    min-width: 44px;
    min-height: 46px;
    padding: 0 24px;
    border: 0;
    border-radius: 12px;
    background: var(--primary);
    color: var(--on-primary);
    font: inherit;
    font-weight: 600;
    cursor: pointer;
}

button.lesser {
    background: var(--row);
    color: var(--primary);
}

button:active,
button[aria-busy='true'] {
    opacity: 0.7;
}

:focus-visible {
    outline: 2px solid var(--primary);
    outline-offset: 2px;
}
