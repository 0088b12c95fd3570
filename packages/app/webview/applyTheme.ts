import { appTheme } from '@/theme/appTheme';

/** Defines the app's colours as CSS variables, such as `--colors-accent` and `--syntax-keyword`. */
export function applyTheme(): void {
    for (const groupName of ['colors', 'syntax'] as const) {
        for (const [name, color] of Object.entries(appTheme[groupName])) {
            document.documentElement.style.setProperty(`--${groupName}-${name}`, color);
        }
    }
}
