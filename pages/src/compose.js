import { MAX_BYTES_PER_CHAR, MAX_TEXT_CHARS } from '@mayfly/protocol/limits';
import { countChars } from '@mayfly/protocol/text';

import { asRefusal } from '../../client/src/messaging/failures.js';
import { makeLink, WEAKER_PROTECTION } from '../../client/src/messaging/linkMaking.js';
import { formatCount } from '../../client/src/screens/parts/words.js';
import { byId, startPage } from './page.js';

const ports = startPage();
const [text, link, seal] = ['text', 'link', 'seal'].map(byId);
// The extensions that host this page put these in its window: see docs/extensions.md.
const { mayflyConversation, mayflySelection } = window;

const showCount = () => {
    const count = countChars(text.value.trim().slice(0, MAX_TEXT_CHARS * MAX_BYTES_PER_CHAR));
    byId('count').textContent = `${formatCount(count)} / ${formatCount(MAX_TEXT_CHARS)}`;
    byId('count').classList.toggle('over', count > MAX_TEXT_CHARS);
    byId('problem').textContent = '';
};

/** Shows `url`, or an empty form without one. Neither the text nor an old link stays behind. */
const show = (url = '') => {
    text.value = '';
    link.value = url;
    byId('copied').textContent = '';
    byId('writing').hidden = Boolean(url);
    byId('made').hidden = !url;
    showCount();
    (url ? byId('made-title') : text).focus();
};

const sealText = async () => {
    if (text.readOnly) {
        return;
    }
    text.readOnly = true;
    seal.ariaBusy = 'true';
    try {
        show(await makeLink(ports, text.value));
    } catch (error) {
        byId('problem').textContent = asRefusal(error).message;
    } finally {
        text.readOnly = false;
        seal.ariaBusy = 'false';
    }
};

const copyLink = async () => {
    try {
        await navigator.clipboard.writeText(link.value);
        byId('copied').textContent = 'Link copied.';
    } catch {
        link.select();
        byId('copied').textContent =
            'This browser would not copy it. The link is selected for you.';
    }
};

byId('notice').textContent = WEAKER_PROTECTION;
byId('insert').hidden = !mayflyConversation;
byId('copy').classList.toggle('lesser', Boolean(mayflyConversation));
text.value = mayflySelection?.text() ?? '';
showCount();

text.addEventListener('input', showCount);
seal.addEventListener('click', sealText);
byId('copy').addEventListener('click', copyLink);
byId('insert').addEventListener('click', () => mayflyConversation.insert(link.value));
byId('again').addEventListener('click', () => show());
window.addEventListener('beforeunload', (event) => text.value && event.preventDefault());
