/** The HTML of each page, written by scripts/buildWebViewPages.ts. */
declare module '*/generated/pages.json' {
    const pages: { document: string; pdf: string };
    export default pages;
}

/** The data files of PDF.js in base64, by file name. Defined by scripts/buildWebViewPages.ts. */
declare const PDF_DATA_FILES: Record<string, string>;

/** Injected by react-native-webview. */
declare const ReactNativeWebView: { postMessage: (data: string) => void };
