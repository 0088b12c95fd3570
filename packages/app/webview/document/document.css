@import '../base.css';

@font-face {
    font-family: 'IBM Plex Sans';
    src: url('@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf');
}

@font-face {
    font-family: 'IBM Plex Sans';
    font-weight: 600;
    src: url('@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf');
}

@font-face {
    font-family: 'IBM Plex Mono';
    src: url('@expo-google-fonts/ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf');
}

main.code,
code,
kbd {
    font:
        0.8125rem/1.5 'IBM Plex Mono',
        monospace;
    tab-size: 4;
}

main.code {
    box-sizing: border-box;
    min-height: 100vh;
    padding: 12px;
    background: var(--colors-code);
    /* See preserveScrollPosition. */
    overflow-anchor: none;

    .section {
        min-height: calc(var(--line-count) * 1.5em);
    }

    .line {
        /* A wrapped line continues at its own indentation. */
        --indent: calc(min(var(--leading-space-count), 16) * 1ch);
        position: relative;
        min-height: 1.5em;
        padding-left: calc(var(--gutter-width, 0px) + var(--indent));
        text-indent: calc(-1 * var(--indent));
        white-space: pre-wrap;
        overflow-wrap: anywhere;
    }

    &.numbered {
        --gutter-width: calc(var(--digit-count) * 1ch + 16px);
    }

    &.numbered .line::before {
        content: attr(data-number);
        position: absolute;
        inset: 0 auto 0 0;
        width: calc(var(--digit-count) * 1ch);
        padding-right: 7px;
        border-right: 1px solid var(--colors-border);
        color: var(--colors-tertiaryText);
        text-align: right;
        white-space: nowrap;
    }
}

main.image {
    display: flex;
    min-height: 100vh;

    img {
        flex: none;
        max-width: 100vw;
        max-height: 100vh;
        margin: auto;
        /* Both black and white drawings are visible on this chequerboard. */
        background: repeating-conic-gradient(var(--colors-tertiaryText) 0 25%, var(--colors-secondaryText) 0 50%);
        background-size: 16px 16px;
        touch-action: manipulation;
    }

    img.zoomed {
        max-width: none;
        max-height: none;
    }
}
