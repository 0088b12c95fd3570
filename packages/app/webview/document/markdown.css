main.markdown {
    max-width: 720px;
    margin: 0 auto;
    padding: 0 16px 16px;
    overflow-wrap: break-word;

    h1,
    h2,
    h3,
    h4,
    h5,
    h6,
    strong,
    b,
    th {
        font-weight: 600;
    }

    h1,
    h2,
    h3,
    h4,
    h5,
    h6 {
        margin: 24px 0 8px;
        font-size: 1rem;
        line-height: 1.3;
    }

    h1 {
        margin-top: 16px;
        font-size: 1.625rem;
    }

    h2 {
        padding-bottom: 4px;
        border-bottom: 1px solid var(--colors-border);
        font-size: 1.25rem;
    }

    p,
    pre,
    table,
    blockquote {
        margin: 12px 0;
    }

    ul,
    ol {
        padding-left: 24px;
    }

    li:has(> input) {
        list-style: none;
    }

    li > input {
        margin: 0 4px 0 -20px;
    }

    [role='link'] {
        color: var(--colors-information);
        text-decoration: underline;
        cursor: pointer;
    }

    img {
        max-width: 100%;
        border-radius: 8px;
    }

    .image-placeholder {
        display: inline-block;
        margin: 2px 0;
        padding: 4px 8px;
        border: 1px dashed var(--colors-tertiaryText);
        border-radius: 8px;
        color: var(--colors-tertiaryText);
        font-size: 0.875rem;
        text-decoration: none;
    }

    :not(pre) > code,
    kbd {
        padding: 2px 4px;
        border-radius: 4px;
        background: var(--colors-cardHeader);
    }

    pre {
        overflow-x: auto;
        padding: 12px;
        border: 1px solid var(--colors-border);
        border-radius: 8px;
        background: var(--colors-card);
    }

    blockquote {
        padding-left: 12px;
        border-left: 3px solid var(--colors-border);
        color: var(--colors-secondaryText);
    }

    table {
        display: block;
        overflow-x: auto;
        border-collapse: collapse;
        font-size: 0.875rem;
    }

    th,
    td {
        padding: 8px 12px;
        border: 1px solid var(--colors-border);
    }

    th {
        background: var(--colors-cardHeader);
    }

    th:not([align]) {
        text-align: start;
    }

    hr {
        border: 0;
        border-top: 1px solid var(--colors-border);
    }
}
