import type { AgentFailure } from '@sidedesk/protocol';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '@/components/Banner';
import { CodeBox } from '@/components/CodeBox';
import { chatStrings } from '@/strings/chat';

export function FailureNotice({ failure: { cause, text, resetsAt } }: { failure: AgentFailure }): ReactNode {
    const resetText = resetsAt ? ` ${chatStrings.formatResetTime(dayjs(resetsAt).format('D MMM, HH:mm'))}` : '';
    return (
        <View style={styles.notice}>
            <Banner message={chatStrings.failureTitles[cause] + resetText} />
            {text !== '' && <CodeBox>{text}</CodeBox>}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    notice: { gap: theme.spacing.sm },
}));
