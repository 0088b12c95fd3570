import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { IBMPlexMono_400Regular_Italic } from '@expo-google-fonts/ibm-plex-mono/400Regular_Italic';
import { IBMPlexMono_600SemiBold } from '@expo-google-fonts/ibm-plex-mono/600SemiBold';
import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_400Regular_Italic } from '@expo-google-fonts/ibm-plex-sans/400Regular_Italic';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { FontSource } from 'expo-font';
import { appTheme } from './appTheme';

export const FONT_ASSETS: Record<string, FontSource> = {
    ...Ionicons.font,
    [appTheme.fonts.sans]: IBMPlexSans_400Regular,
    [appTheme.fonts.sansItalic]: IBMPlexSans_400Regular_Italic,
    [appTheme.fonts.sansSemibold]: IBMPlexSans_600SemiBold,
    [appTheme.fonts.mono]: IBMPlexMono_400Regular,
    [appTheme.fonts.monoItalic]: IBMPlexMono_400Regular_Italic,
    [appTheme.fonts.monoSemibold]: IBMPlexMono_600SemiBold,
};
