const SGR_CODES = { bold: 1, red: 31, yellow: 33, blue: 34 };

export type AnsiStyle = keyof typeof SGR_CODES;

export function applyAnsiStyle(style: AnsiStyle | undefined, text: string): string {
    return style ? `\x1b[${SGR_CODES[style]}m${text}\x1b[0m` : text;
}
