html {
    color-scheme: dark;
    background: var(--colors-background);
    color: var(--colors-primaryText);
    /* On iOS this makes rem follow Dynamic Type. Android scales the text of a WebView by itself. */
    font: -apple-system-body;
    -webkit-text-size-adjust: 100%;
}

body {
    margin: 0;
    font:
        1rem/1.5 'IBM Plex Sans',
        sans-serif;
}

.indicator {
    position: fixed;
    z-index: 10;
    bottom: 16px;
    left: 50%;
    transform: translateX(-50%);
    padding: 4px 12px;
    border: 1px solid var(--colors-border);
    border-radius: 999px;
    background: var(--colors-cardHeader);
    color: var(--colors-secondaryText);
    font-size: 0.75rem;
    pointer-events: none;
}
