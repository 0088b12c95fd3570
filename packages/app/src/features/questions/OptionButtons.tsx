import type { QuestionOption } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button, type ButtonAction } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { questionStrings } from '@/strings/questions';

/** The labels that fit into one row on a small phone have about this many characters in all. */
const MAX_ROW_LABEL_LENGTH = 24;

interface OptionButtonsProps {
    options: QuestionOption[];
    /** Takes the place of Allow. */
    submitAction?: ButtonAction;
    pendingOptionId?: string;
    isDisabled: boolean;
    onChoose: (optionId: string) => void;
}

/** One row in the same order for every agent, with Allow under the right thumb. Options that do not fit are in a sheet. */
export function OptionButtons({
    options,
    submitAction,
    pendingOptionId,
    isDisabled,
    onChoose,
}: OptionButtonsProps): ReactNode {
    const [isSheetOpen, setIsSheetOpen] = useState(false);
    const denyOption = options.find(({ kind }) => kind === 'deny');
    const allowOption = options.find(({ kind }) => kind === 'allow');
    const otherOptions = options.filter((option) => option !== denyOption && option !== allowOption);
    const needsSheet =
        otherOptions.length > 0 && options.map(({ label }) => label).join('').length > MAX_ROW_LABEL_LENGTH;

    function renderOption(option: QuestionOption): ReactNode {
        const { id, label } = option;
        return (
            <Button
                key={id}
                label={label}
                variant={option === allowOption ? 'primary' : 'secondary'}
                isPending={id === pendingOptionId}
                isDisabled={isDisabled && id !== pendingOptionId}
                onPress={() => {
                    setIsSheetOpen(false);
                    onChoose(id);
                }}
                style={styles.button}
            />
        );
    }

    return (
        <View style={styles.buttons}>
            {denyOption && renderOption(denyOption)}
            {needsSheet ? (
                <Button
                    label={questionStrings.moreOptions}
                    variant="secondary"
                    isPending={otherOptions.some(({ id }) => id === pendingOptionId)}
                    isDisabled={isDisabled}
                    onPress={() => setIsSheetOpen(true)}
                    style={styles.button}
                />
            ) : (
                otherOptions.map(renderOption)
            )}
            {allowOption && renderOption(allowOption)}
            {submitAction && <Button {...submitAction} style={styles.button} />}
            {needsSheet && (
                <Sheet
                    title={questionStrings.moreOptionsTitle}
                    isOpen={isSheetOpen}
                    onClose={() => setIsSheetOpen(false)}
                >
                    {otherOptions.map(renderOption)}
                </Sheet>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: theme.spacing.sm },
    button: { flexGrow: 1, maxWidth: '100%' },
}));
