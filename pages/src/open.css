@import './page.css';

#notice {
    flex: 1;
    justify-content: center;
    max-width: 420px;
    padding: 24px;
    text-align: center;
}

#notice svg {
    align-self: center;
    color: var(--primary);
}

#detail {
    margin-top: 8px;
    color: var(--quiet);
}

#write {
    padding: 11px;
    color: var(--primary);
    font-weight: 600;
}

/* Black and green, as the app's Reader is. */
#reader {
    --row: #14171a;
    --quiet: #a4abb3;
    --primary: #4ade80;
    position: fixed;
    inset: 0;
    display: flex;
    flex-direction: column;
    padding-inline: max(0px, 50% - 360px);
    background: #000000;
    color: #f4f6f5;
}

.bar {
    display: flex;
    align-items: center;
    gap: 8px;
    padding: 8px 12px;
}

.bar button {
    padding: 0 20px;
}

.bar .quiet {
    flex: 1;
    text-align: center;
}

#seconds {
    display: grid;
    place-items: center;
    width: 44px;
    height: 44px;
    border: 3px solid;
    border-radius: 50%;
    color: var(--primary);
    font-variant-numeric: tabular-nums;
    font-weight: 600;
}

#viewport {
    position: relative;
    flex: 1;
    overflow: hidden;
    border-block: 1px solid #26292e;
    font-size: 1.1875rem;
    line-height: 1.8125rem;
}

#hint {
    display: grid;
    place-items: center;
    height: var(--lift);
    padding: 0 22px;
    line-height: 1.3;
    text-align: center;
}

#sheet,
#rows {
    position: relative;
}

#rows div {
    position: absolute;
    left: 22px;
    min-width: 12px;
    height: calc(var(--row-height) / 3);
    margin-top: calc(var(--row-height) / 3);
    border-radius: 5px;
    background: #69717c;
}

#rows div[dir='rtl'] {
    right: 22px;
    left: auto;
}

#rows .seen {
    background: #30353c;
}

#rows .shown {
    background: var(--primary);
}

#lens {
    position: absolute;
    inset-inline: 10px;
    padding: 0 11px;
    overflow: hidden;
    line-height: calc(var(--row-height) - 2px);
    white-space: pre;
}

#lens:not(:empty) {
    border: 1px solid var(--primary);
    border-radius: 12px;
    background: #0c2316;
}

/* A little narrower than the lens, so that rounding cuts off no letter. */
#meter {
    position: absolute;
    inset: 0 26px auto 22px;
}
