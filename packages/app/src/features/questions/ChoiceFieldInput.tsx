import { type ChoiceField, type FieldValue, MAX_PROMPT_LENGTH } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { AppTextInput } from '@/components/AppTextInput';
import { Icon } from '@/components/Icon';
import { questionStrings } from '@/strings/questions';

const CHECKBOX = { role: 'checkbox', selectedIcon: 'checkbox', icon: 'square-outline' } as const;
const RADIO_BUTTON = { role: 'radio', selectedIcon: 'radio-button-on', icon: 'radio-button-off' } as const;

interface ChoiceFieldInputProps {
    field: ChoiceField;
    value: FieldValue;
    isDisabled: boolean;
    onChange: (value: FieldValue) => void;
}

export function ChoiceFieldInput({
    field,
    value: { choiceIndexes, text },
    isDisabled,
    onChange,
}: ChoiceFieldInputProps): ReactNode {
    const { header, prompt, choices, isMultiSelect, isSecret } = field;
    const control = isMultiSelect ? CHECKBOX : RADIO_BUTTON;

    function toggleChoice(choiceIndex: number): void {
        const otherIndexes = isMultiSelect ? choiceIndexes.filter((index) => index !== choiceIndex) : [];
        onChange({
            choiceIndexes: choiceIndexes.includes(choiceIndex) ? otherIndexes : [...otherIndexes, choiceIndex],
            text: isMultiSelect ? text : '',
        });
    }

    return (
        <View style={styles.field}>
            {header !== '' && (
                <AppText variant="caption" color="tertiaryText">
                    {header}
                </AppText>
            )}
            <AppText variant="title">{prompt}</AppText>
            {choices.map(({ label, description }, index) => {
                const isSelected = choiceIndexes.includes(index);
                return (
                    <Pressable
                        key={index}
                        role={control.role}
                        aria-checked={isSelected}
                        disabled={isDisabled}
                        onPress={() => toggleChoice(index)}
                        style={({ pressed }) => [
                            styles.choice,
                            isSelected && styles.selected,
                            pressed && styles.pressed,
                        ]}
                    >
                        <Icon
                            name={isSelected ? control.selectedIcon : control.icon}
                            color={isSelected ? 'accent' : 'tertiaryText'}
                        />
                        <View style={styles.choiceText}>
                            <AppText>{label}</AppText>
                            {description ? (
                                <AppText variant="metadata" color="tertiaryText">
                                    {description}
                                </AppText>
                            ) : null}
                        </View>
                    </Pressable>
                );
            })}
            <AppTextInput
                aria-label={questionStrings.formatOwnAnswerLabel(prompt)}
                placeholder={choices.length > 0 ? questionStrings.otherAnswer : questionStrings.ownAnswer}
                value={text}
                maxLength={MAX_PROMPT_LENGTH}
                readOnly={isDisabled}
                secureTextEntry={isSecret}
                autoCapitalize={isSecret ? 'none' : 'sentences'}
                autoCorrect={!isSecret}
                onChangeText={(newText) =>
                    onChange({ choiceIndexes: isMultiSelect ? choiceIndexes : [], text: newText })
                }
                style={styles.input}
            />
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    field: { gap: theme.spacing.xs, paddingBottom: theme.spacing.md },
    choice: {
        minHeight: theme.touchTargetSize,
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.sm,
        paddingHorizontal: theme.spacing.sm,
        paddingVertical: theme.spacing.xs,
        borderRadius: theme.radii.control,
    },
    selected: { backgroundColor: theme.tones.accent.fill },
    pressed: { backgroundColor: theme.colors.pressed },
    choiceText: { flex: 1 },
    input: {
        minHeight: theme.touchTargetSize,
        paddingHorizontal: theme.spacing.md,
        borderRadius: theme.radii.control,
        borderWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.code,
    },
}));
