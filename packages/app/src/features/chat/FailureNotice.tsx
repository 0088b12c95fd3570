import type { AgentFailure } from '@sidedesk/protocol';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { CodeBox } from '@/components/CodeBox';
import { useOpenTerminal } from '@/features/terminal/useOpenTerminal';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { chatStrings } from '@/strings/chat';
import { sessionStrings } from '@/strings/sessions';
import { ChatContext } from './chatContext';

export function FailureNotice({ failure: { cause, text, resetsAt } }: { failure: AgentFailure }): ReactNode {
    const chat = use(ChatContext);
    const isOffline = useIsOffline();
    const openTerminal = useOpenTerminal();
    const resetText = resetsAt ? ` ${sessionStrings.formatResetTime(resetsAt)}.` : '';
    return (
        <View style={styles.notice}>
            <Banner message={chatStrings.failureTitles[cause] + resetText} />
            {text !== '' && <CodeBox>{text}</CodeBox>}
            {cause === 'signed_out' && chat && (
                <Button
                    variant="secondary"
                    icon="terminal-outline"
                    label={chatStrings.signIn}
                    isDisabled={isOffline}
                    onPress={() => openTerminal({ type: 'signIn', agentId: chat.agentId })}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    notice: { gap: theme.spacing.sm },
}));
