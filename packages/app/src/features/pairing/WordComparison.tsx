import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListGroup } from '@/components/ListGroup';
import { ScrollContent } from '@/components/ScrollContent';
import { StepHeading } from '@/components/StepHeading';
import { commonStrings } from '@/strings/common';
import { pairingStrings } from '@/strings/pairing';

interface WordComparisonProps {
    words: string[];
    isConfirming: boolean;
    onConfirm: () => void;
    onCancel: () => void;
}

export function WordComparison({ words, isConfirming, onConfirm, onCancel }: WordComparisonProps): ReactNode {
    return (
        <ScrollContent>
            <StepHeading title={pairingStrings.wordsHeading} description={pairingStrings.wordsDescription} />
            <ListGroup>
                {words.map((word, index) => (
                    <View key={index} style={styles.row}>
                        <AppText variant="code" color="tertiaryText">
                            {index + 1}
                        </AppText>
                        <AppText variant="display" testID="verification-word">
                            {word}
                        </AppText>
                    </View>
                ))}
            </ListGroup>
            <Button label={pairingStrings.wordsMatch} onPress={onConfirm} isPending={isConfirming} />
            <Button label={commonStrings.cancel} variant="secondary" onPress={onCancel} isDisabled={isConfirming} />
        </ScrollContent>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.lg,
        paddingHorizontal: theme.spacing.lg,
        paddingVertical: theme.spacing.md,
    },
}));
