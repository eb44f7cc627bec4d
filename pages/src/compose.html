<main id="writing">
    <p id="notice" class="banner warning"></p>
    <div class="field">
        <label for="text">Message</label>
        <!-- Spell checkers and form memory would keep or send the text. -->
        <textarea
            id="text"
            rows="6"
            dir="auto"
            autocomplete="off"
            autocorrect="off"
            spellcheck="false"
            aria-describedby="problem"
        ></textarea>
        <p id="count" class="quiet"></p>
    </div>
    <p id="problem" class="banner error" role="alert"></p>
    <button id="seal">Make a sealed link</button>
    <p class="quiet">
        The text is sealed on this device, and its key is only in the link. No account is needed.
    </p>
</main>
<main id="made" hidden>
    <h1 id="made-title" tabindex="-1">Your link is ready</h1>
    <p>It opens once, for whoever taps it first. If nobody does, it expires in 30 days.</p>
    <div class="field">
        <label for="link">Sealed link</label>
        <textarea id="link" rows="4" autocomplete="off" spellcheck="false" readonly></textarea>
    </div>
    <button id="insert">Put it in the conversation</button>
    <button id="copy">Copy link</button>
    <button id="again" class="lesser">Write another</button>
    <p id="copied" class="quiet" role="status"></p>
</main>
