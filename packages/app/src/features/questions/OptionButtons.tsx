import type { QuestionOption } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/Button';

/** The same order for every agent, with Allow under the right thumb. */
const KIND_ORDER: QuestionOption['kind'][] = ['deny', 'always_allow', 'allow'];

interface OptionButtonsProps {
    options: QuestionOption[];
    pendingOptionId?: string;
    isDisabled: boolean;
    onChoose: (optionId: string) => void;
}

export function OptionButtons({ options, pendingOptionId, isDisabled, onChoose }: OptionButtonsProps): ReactNode {
    const orderedOptions = KIND_ORDER.flatMap((kind) => options.filter((option) => option.kind === kind));
    return (
        <View style={styles.buttons}>
            {orderedOptions.map(({ id, kind, label }) => (
                <Button
                    key={id}
                    label={label}
                    variant={kind === 'allow' ? 'primary' : 'secondary'}
                    isPending={id === pendingOptionId}
                    isDisabled={isDisabled && id !== pendingOptionId}
                    onPress={() => onChoose(id)}
                    style={styles.button}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
    button: { flexGrow: 1, maxWidth: '100%' },
}));
