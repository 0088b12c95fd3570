import { type ReactNode, useRef } from 'react';
import { type NativeScrollEvent, ScrollView, useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { QueryContent } from '@/components/QueryContent';
import { SectionCaption } from '@/components/SectionCaption';
import { usePolledQuery } from '@/runtime/pollingHooks';
import { processStrings } from '@/strings/processes';
import { REFRESH_INTERVAL_MS } from './processHooks';

const MAX_WINDOW_HEIGHT_FRACTION = 0.5;
const END_THRESHOLD_POINTS = 24;

/** Opens at the last line, and follows new output unless the user has scrolled up. */
export function DevServerOutput({ devServerId }: { devServerId: string }): ReactNode {
    const outputQuery = usePolledQuery('proc.devServer.output', { devServerId }, REFRESH_INTERVAL_MS);
    const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
    const scrollViewRef = useRef<ScrollView>(null);
    const isAtEndRef = useRef(true);

    function handleScroll({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
        isAtEndRef.current = contentSize.height - contentOffset.y - layoutMeasurement.height < END_THRESHOLD_POINTS;
    }

    function followOutput(): void {
        if (isAtEndRef.current) {
            scrollViewRef.current?.scrollToEnd({ animated: false });
        }
    }

    return (
        <View>
            <SectionCaption text={processStrings.outputCaption} />
            <QueryContent query={outputQuery}>
                {({ output }) => (
                    <ScrollView
                        ref={scrollViewRef}
                        nestedScrollEnabled
                        indicatorStyle="white"
                        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
                        scrollEventThrottle={16}
                        onContentSizeChange={followOutput}
                        style={styles.output(maxHeight)}
                    >
                        <AppText
                            variant="code"
                            color={output ? 'primaryText' : 'tertiaryText'}
                            selectable
                            style={styles.text}
                        >
                            {output || processStrings.noOutput}
                        </AppText>
                    </ScrollView>
                )}
            </QueryContent>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    output: (maxHeight: number) => ({
        maxHeight,
        borderRadius: theme.radii.card,
        borderWidth: 1,
        borderColor: theme.colors.border,
        backgroundColor: theme.colors.code,
    }),
    text: { padding: theme.spacing.md },
}));
