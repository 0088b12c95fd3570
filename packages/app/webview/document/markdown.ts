import DOMPurify from 'dompurify';
import { sendEvent } from '../bridge';
import { createElement } from '../dom';
import { deferHighlight, deferImage } from './markdownResources';
import { parseMarkdown } from './parseMarkdown';

const ALLOWED_TAGS = `a b blockquote br code dd del details div dl dt em h1 h2 h3 h4 h5 h6 hr i img input kbd li ol p
    pre s strong sub summary sup table tbody td th thead tr ul`.split(/\s+/);
const ALLOWED_ATTRIBUTES = 'align alt checked class colspan href id name open rowspan src start width'.split(' ');

/** The fragment that GitHub gives a heading. */
function getHeadingSlug(heading: Element): string {
    return heading.textContent
        .trim()
        .toLowerCase()
        .replace(/[^\p{L}\p{N} _-]/gu, '')
        .replaceAll(' ', '-');
}

function scrollToFragment(fragment: string): void {
    const headings = [...document.querySelectorAll('h1, h2, h3, h4, h5, h6')];
    const target =
        headings.find((heading) => getHeadingSlug(heading) === fragment.toLowerCase()) ??
        document.getElementById(fragment) ??
        document.getElementsByName(fragment)[0];
    target?.scrollIntoView();
}

/** Removes `href`, because Android allows a navigation that the app has not refused within 250 ms. */
function interceptLink(link: HTMLAnchorElement): void {
    const href = link.getAttribute('href') ?? '';
    link.removeAttribute('href');
    link.setAttribute('role', 'link');
    link.tabIndex = 0;
    link.addEventListener('keydown', ({ key }) => key === 'Enter' && link.click());
    link.addEventListener('click', () => {
        if (href.startsWith('#')) {
            scrollToFragment(decodeURIComponent(href.slice(1)));
        } else {
            sendEvent({ type: 'openLink', href });
        }
    });
}

export function showMarkdown(text: string): void {
    // The fragment belongs to an inert document, so its images load nothing before they are replaced.
    const fragment =
        DOMPurify.sanitize(parseMarkdown(text), {
            ALLOWED_TAGS,
            ALLOWED_ATTR: ALLOWED_ATTRIBUTES,
            ALLOW_DATA_ATTR: false,
            RETURN_DOM_FRAGMENT: true,
        }) ?? new DocumentFragment();
    fragment.querySelectorAll('input').forEach((input) => Object.assign(input, { type: 'checkbox', disabled: true }));
    fragment.querySelectorAll<HTMLImageElement>('img:not([src^="data:"])').forEach(deferImage);
    fragment.querySelectorAll<HTMLElement>('pre > code[class^="language-"]').forEach(deferHighlight);
    fragment.querySelectorAll<HTMLAnchorElement>('a[href]').forEach(interceptLink);
    document.body.replaceChildren(createElement('main', 'markdown', [fragment]));
}
