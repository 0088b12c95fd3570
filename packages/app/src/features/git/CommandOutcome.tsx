import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '@/components/Banner';
import { CodeBox } from '@/components/CodeBox';
import type { Tone } from '@/theme/appTheme';

interface CommandOutcomeProps {
    tone: Tone;
    title: string;
    description: string;
    /** What git, its hooks and the remote printed. */
    output: string;
}

export function CommandOutcome({ tone, title, description, output }: CommandOutcomeProps): ReactNode {
    const icon = tone === 'success' ? 'checkmark-circle-outline' : 'alert-circle-outline';
    return (
        <View style={styles.outcome}>
            <Banner tone={tone} icon={icon} title={title} message={description} />
            {output !== '' && <CodeBox>{output}</CodeBox>}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    outcome: { gap: theme.spacing.sm },
}));
