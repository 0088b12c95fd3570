import type { FieldValue, Question } from '@sidedesk/protocol';
import { Fragment, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { CodeBox } from '@/components/CodeBox';
import { MarkdownBlocks } from '@/features/chat/markdown/MarkdownBlocks';
import { FileEditLines } from '@/features/chat/tools/FileEditLines';
import { abbreviatePath } from '@/formatting/abbreviatePath';
import { revealHiddenCharacters } from '@/formatting/revealHiddenCharacters';
import { useComputerRecord } from '@/runtime/runtimeHooks';
import { chatStrings } from '@/strings/chat';
import { ChoiceFieldInput } from './ChoiceFieldInput';
import { EMPTY_FIELD_VALUE } from './useFormValues';

interface QuestionContentProps {
    question: Question;
    values: FieldValue[];
    isDisabled: boolean;
    onChangeValues: (values: FieldValue[]) => void;
}

/** Shrinks when the card is short of space, which keeps the card's buttons on the screen. */
function ScrollArea({ children, maxHeight = 380 }: { children: ReactNode; maxHeight?: number }): ReactNode {
    return (
        <ScrollView
            nestedScrollEnabled
            persistentScrollbar
            indicatorStyle="white"
            keyboardShouldPersistTaps="handled"
            style={styles.scrollArea(maxHeight)}
        >
            {children}
        </ScrollView>
    );
}

function FilePath({ path, suffix }: { path: string; suffix?: string }): ReactNode {
    const { homeDirectory } = useComputerRecord();
    return (
        <AppText variant="code" color="tertiaryText">
            {revealHiddenCharacters(abbreviatePath(path, homeDirectory))}
            {suffix}
        </AppText>
    );
}

function TruncationNotice({ omittedLength }: { omittedLength: number }): ReactNode {
    return <AppText color="error">{`${chatStrings.formatOutputTruncated(omittedLength)}\n`}</AppText>;
}

export function QuestionContent({ question, values, isDisabled, onChangeValues }: QuestionContentProps): ReactNode {
    if (question.kind === 'plan') {
        return (
            <ScrollArea>
                {question.omittedLength !== undefined && <TruncationNotice omittedLength={question.omittedLength} />}
                <MarkdownBlocks blocks={question.blocks} />
            </ScrollArea>
        );
    }
    if (question.kind === 'choice') {
        return (
            <ScrollArea maxHeight={480}>
                {question.fields.map((field, fieldIndex) => (
                    <ChoiceFieldInput
                        key={fieldIndex}
                        field={field}
                        value={values[fieldIndex] ?? EMPTY_FIELD_VALUE}
                        isDisabled={isDisabled}
                        onChange={(newValue) =>
                            onChangeValues(values.map((value, index) => (index === fieldIndex ? newValue : value)))
                        }
                    />
                ))}
            </ScrollArea>
        );
    }
    if (question.edits) {
        return (
            <ScrollArea maxHeight={240}>
                {question.edits.map((edit, index) => (
                    <Fragment key={index}>
                        <FilePath path={edit.path} />
                        <FileEditLines edit={edit} />
                    </Fragment>
                ))}
            </ScrollArea>
        );
    }
    return (
        <CodeBox>
            {question.omittedLength !== undefined && <TruncationNotice omittedLength={question.omittedLength} />}
            {question.filePath !== undefined && <FilePath path={question.filePath} suffix={'\n'} />}
            {revealHiddenCharacters(question.command)}
        </CodeBox>
    );
}

const styles = StyleSheet.create({
    scrollArea: (maxHeight: number) => ({ maxHeight, minHeight: 36, flexGrow: 0, flexShrink: 1 }),
});
