/** `main · 2m`. Undefined when every detail is absent. */
export function joinDetails(...details: (string | null | undefined)[]): string | undefined {
    return details.filter(Boolean).join(' · ') || undefined;
}
