@import './page.css';

.field {
    display: flex;
    flex-direction: column;
    gap: 6px;
}

label {
    font-size: 0.875rem;
    font-weight: 600;
}

textarea {
    padding: 12px 16px;
    border: 1px solid var(--outline);
    border-radius: 12px;
    background: var(--background);
    color: inherit;
    font: inherit;
    resize: vertical;
}

textarea[readonly] {
    border-color: var(--hairline);
    background: var(--row);
    word-break: break-all;
    resize: none;
}

h1:focus-visible {
    outline: 0;
}

#count {
    text-align: end;
}

#count.over {
    color: var(--error);
}
