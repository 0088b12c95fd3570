import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from './Card';
import { SectionCaption } from './SectionCaption';

/** A caption and one card of rows. For a long list, use `CardSegment` in a virtualized list. */
export function ListGroup({ caption, children }: { caption?: string; children: ReactNode }): ReactNode {
    return (
        <View>
            {caption !== undefined && <SectionCaption text={caption} />}
            <Card>
                {Children.map(Children.toArray(children), (row, index) => (
                    <View style={index > 0 && styles.separated}>{row}</View>
                ))}
            </Card>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    separated: { borderTopWidth: 1, borderColor: theme.colors.border },
}));
