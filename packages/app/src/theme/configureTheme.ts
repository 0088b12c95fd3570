/** Each entry point imports this module first: Unistyles must be configured before any style sheet is created. */
import { StyleSheet } from 'react-native-unistyles';
import { appTheme } from './appTheme';

declare module 'react-native-unistyles' {
    export interface UnistylesThemes {
        dark: typeof appTheme;
    }
}

StyleSheet.configure({ themes: { dark: appTheme }, settings: { initialTheme: 'dark', CSSVars: false } });
