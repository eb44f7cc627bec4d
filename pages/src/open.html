<main id="notice">
    <svg viewBox="0 0 100 100" width="88" height="88" aria-hidden="true">
        <!-- mark -->
    </svg>
    <div aria-live="polite">
        <h1 id="title"></h1>
        <p id="detail"></p>
    </div>
    <p id="problem" class="banner error" role="alert"></p>
    <button id="open" hidden></button>
    <p id="caution" class="quiet" hidden>
        Protection is weaker here than in a Mayfly conversation: a link does not prove who wrote it,
        and a browser cannot block screenshots.
    </p>
    <a id="write" href="/l" hidden>Write a sealed message</a>
</main>
<section id="reader" aria-label="Sealed message" hidden>
    <div class="bar">
        <button id="close" class="lesser">Destroy</button>
        <p class="quiet">Read once · Masked</p>
        <p id="seconds" role="timer" aria-label="Seconds left"></p>
    </div>
    <div id="viewport">
        <div id="sheet">
            <p id="hint" class="quiet">
                Slide a finger down the lines, point at one, or use the arrows.
            </p>
            <div id="rows"></div>
            <div id="lens" role="status" aria-label="Shown line"></div>
        </div>
        <div id="meter" aria-hidden="true"></div>
    </div>
    <div class="bar">
        <button id="previous" class="lesser" aria-label="Previous line">↑</button>
        <p id="place" class="quiet"></p>
        <button id="next" class="lesser" aria-label="Next line">↓</button>
    </div>
</section>
