import type { CiProviderKind } from '@sidedesk/protocol';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';

const PROVIDER_ICONS: Record<CiProviderKind, IconName> = {
    github: 'logo-github',
    gitlab: 'logo-gitlab',
    jenkins: 'construct-outline',
    teamcity: 'cube-outline',
};

interface ProviderCardProps {
    provider: CiProviderKind;
    title: string;
    subtitle?: string;
    onHeaderPress?: () => void;
    children: ReactNode;
}

export function ProviderCard({ provider, title, subtitle, onHeaderPress, children }: ProviderCardProps): ReactNode {
    return (
        <View style={styles.container}>
            <Card>
                <View style={styles.header}>
                    <ListRow
                        icon={PROVIDER_ICONS[provider]}
                        title={title}
                        subtitle={subtitle}
                        onPress={onHeaderPress}
                    />
                </View>
                {children}
            </Card>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: { paddingBottom: theme.spacing.md },
    header: { backgroundColor: theme.colors.cardHeader },
}));
