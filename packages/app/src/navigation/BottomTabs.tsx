import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { GradientFill } from '@/components/GradientFill';
import { Icon, type IconName } from '@/components/Icon';
import { useListPaneWidth } from './paneHooks';
import type { TabRoutes } from './routes';

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
    Agents: 'chatbubbles-outline',
    Terminal: 'terminal-outline',
    Git: 'git-branch-outline',
    Files: 'folder-outline',
    More: 'ellipsis-horizontal',
};

export function BottomTabs({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
    // In a wide window the tabs stay under the list, also when a tab takes the whole width.
    const listWidth = useListPaneWidth();
    const maxTabWidth = listWidth && listWidth / state.routes.length;
    return (
        <View role="tablist" style={styles.bar}>
            {state.routes.map((route, index) => {
                const { title, tabBarBadge } = descriptors[route.key]?.options ?? {};
                const isSelected = index === state.index;
                return (
                    <Pressable
                        key={route.key}
                        role="tab"
                        aria-selected={isSelected}
                        onPress={() => navigation.navigate(route.name)}
                        style={({ pressed }) => [styles.tab(maxTabWidth), pressed && styles.pressed]}
                    >
                        <View style={styles.pill}>
                            {isSelected && <GradientFill gradient="accent" />}
                            <Icon
                                name={TAB_ICONS[route.name as keyof TabRoutes]}
                                size={21}
                                color={isSelected ? 'onAccent' : 'secondaryText'}
                            />
                        </View>
                        <AppText
                            variant={isSelected ? 'caption' : 'metadata'}
                            color={isSelected ? 'primaryText' : 'tertiaryText'}
                            maxFontSizeMultiplier={1.2}
                        >
                            {title}
                        </AppText>
                        {tabBarBadge !== undefined && (
                            <View style={styles.badge}>
                                <AppText variant="caption" color="accent" maxFontSizeMultiplier={1.2}>
                                    {tabBarBadge}
                                </AppText>
                            </View>
                        )}
                    </Pressable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create((theme, runtime) => ({
    bar: {
        flexDirection: 'row',
        paddingBottom: runtime.insets.bottom,
        borderTopWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.bar,
    },
    tab: (maxWidth?: number) => ({ flex: 1, maxWidth, alignItems: 'center', gap: 2, paddingVertical: 6 }),
    pressed: { opacity: theme.opacity.pressed },
    pill: {
        width: 48,
        height: 32,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: 14,
    },
    badge: {
        position: 'absolute',
        top: 2,
        left: '50%',
        minWidth: 18,
        alignItems: 'center',
        marginLeft: theme.spacing.md,
        paddingHorizontal: theme.spacing.xs,
        borderRadius: theme.radii.pill,
        borderWidth: 1,
        borderColor: theme.colors.accent,
        backgroundColor: theme.colors.background,
    },
}));
