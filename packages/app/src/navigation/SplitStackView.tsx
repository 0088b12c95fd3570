import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { NativeStackView } from '@react-navigation/native-stack';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Logo } from '@/components/Logo';
import { commonStrings } from '@/strings/common';
import { type Pane, PaneContext, useListPaneWidth } from './paneHooks';
import { findListRouteIndex } from './splitRoutes';

type StackViewProps = ComponentProps<typeof NativeStackView>;
type StackState = StackViewProps['state'];

const SINGLE_PANE: Pane = { kind: 'single' };
const DETAIL_PANE: Pane = { kind: 'detail' };

function sliceState(state: StackState, startIndex: number, endIndex?: number): StackState {
    const routes = state.routes.slice(startIndex, endIndex);
    return { ...state, routes, index: routes.length - 1 };
}

function describeFirstPane({ routes }: StackState, listIndex: number | undefined): Pane {
    const [listRoute, detailRoute] = routes.slice(listIndex ?? routes.length);
    if (!listRoute) {
        return SINGLE_PANE;
    }
    const screenName =
        listRoute.name === 'Tabs' ? (getFocusedRouteNameFromRoute(listRoute) ?? 'Agents') : listRoute.name;
    return { kind: 'list', screenName, detailRoute };
}

/** Shows one stack in one pane, or in a wide window as a list and its details. Rotation changes no navigation state. */
export function SplitStackView({ state, ...viewProps }: StackViewProps): ReactNode {
    const listWidth = useListPaneWidth();
    const listIndex = listWidth === undefined ? undefined : findListRouteIndex(state.routes);
    const firstPane = describeFirstPane(state, listIndex);
    const firstDetailIndex = (listIndex ?? state.index) + 1;

    return (
        <View style={styles.panes}>
            <View style={firstPane.kind === 'list' ? styles.listPane(listWidth) : styles.flexiblePane}>
                <PaneContext value={firstPane}>
                    <NativeStackView {...viewProps} state={sliceState(state, 0, firstDetailIndex)} />
                </PaneContext>
            </View>
            {firstPane.kind === 'list' && firstPane.detailRoute && (
                <View style={styles.flexiblePane} testID="detail-pane">
                    <PaneContext value={DETAIL_PANE}>
                        <NativeStackView
                            key={firstPane.detailRoute.key}
                            {...viewProps}
                            state={sliceState(state, firstDetailIndex)}
                        />
                    </PaneContext>
                </View>
            )}
            {firstPane.kind === 'list' && !firstPane.detailRoute && (
                <View style={styles.emptyPane}>
                    <Logo size={56} />
                    <AppText color="tertiaryText">{commonStrings.nothingSelected}</AppText>
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create((theme, { insets }) => ({
    panes: { flex: 1, flexDirection: 'row', paddingLeft: insets.left, paddingRight: insets.right },
    flexiblePane: { flex: 1 },
    listPane: (width?: number) => ({ width, borderRightWidth: 1, borderColor: theme.colors.border }),
    emptyPane: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: theme.spacing.md },
}));
