import type { AgentOptions, AgentSession, SessionSettings } from '@sidedesk/protocol';
import { type ReactNode, useState } from 'react';
import { Pressable } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { AgentOptionList } from '@/features/sessions/AgentOptionList';
import { getOptionName } from '@/features/sessions/useAgentOptions';
import { useDaemonMutation } from '@/runtime/daemonHooks';
import { useIsOffline } from '@/runtime/runtimeHooks';
import { describeError } from '@/strings/errors';
import { sessionStrings } from '@/strings/sessions';

/** Shows the session's mode and model, and opens a sheet to change them. */
export function SessionSettingsButton({
    session,
    options: { modes, models },
}: {
    session: AgentSession;
    options: AgentOptions;
}): ReactNode {
    const [isOpen, setIsOpen] = useState(false);
    const configuring = useDaemonMutation('session.configure');
    const isDisabled = useIsOffline() || configuring.isPending;
    const summary = [getOptionName(modes, session.modeId), getOptionName(models, session.modelId)]
        .filter(Boolean)
        .join(' · ');

    function changeSettings(settings: SessionSettings): void {
        configuring.mutate({ sessionId: session.id, ...settings }, { onSuccess: () => setIsOpen(false) });
    }

    if (modes.length === 0 && models.length === 0) {
        return null;
    }
    return (
        <>
            <Pressable
                role="button"
                aria-label={`${sessionStrings.modeAndModel}: ${summary}`}
                onPress={() => setIsOpen(true)}
                style={({ pressed }) => [styles.button, pressed && styles.pressed]}
            >
                <AppText color="secondaryText" numberOfLines={1} style={styles.summary}>
                    {summary || sessionStrings.modeAndModel}
                </AppText>
                <Icon name="chevron-down" size={14} color="tertiaryText" />
            </Pressable>
            <Sheet title={sessionStrings.modeAndModel} isOpen={isOpen} onClose={() => setIsOpen(false)}>
                {configuring.error && <Banner message={describeError(configuring.error)} />}
                <AgentOptionList
                    caption={sessionStrings.mode}
                    options={modes}
                    selectedId={session.modeId}
                    isDisabled={isDisabled}
                    onSelect={(modeId) => changeSettings({ modeId })}
                />
                <AgentOptionList
                    caption={sessionStrings.model}
                    options={models}
                    selectedId={session.modelId}
                    isDisabled={isDisabled}
                    onSelect={(modelId) => changeSettings({ modelId })}
                />
            </Sheet>
        </>
    );
}

const styles = StyleSheet.create((theme) => ({
    button: {
        minHeight: theme.touchTargetSize,
        flexShrink: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: theme.spacing.xs,
        paddingHorizontal: theme.spacing.sm,
    },
    pressed: { opacity: theme.opacity.pressed },
    summary: { flexShrink: 1 },
}));
