import type { FilePreview, UnsupportedFileReason } from '@sidedesk/protocol';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { ListGroup } from '@/components/ListGroup';
import { ScrollContent } from '@/components/ScrollContent';
import { getBaseName } from '@/formatting/getBaseName';
import { fileStrings } from '@/strings/files';
import { formatByteCount } from '../formatByteCount';

function DetailRow({ label, value }: { label: string; value: string }): ReactNode {
    return (
        <View style={styles.row}>
            <AppText variant="metadata" color="tertiaryText">
                {label}
            </AppText>
            <AppText selectable>{value}</AppText>
        </View>
    );
}

export function FileDetails({ preview, reason }: { preview: FilePreview; reason: UnsupportedFileReason }): ReactNode {
    return (
        <ScrollContent>
            <Banner
                tone="neutral"
                icon="eye-off-outline"
                title={fileStrings.noPreviewTitle}
                message={fileStrings.unsupportedReasons[reason]}
            />
            <ListGroup caption={fileStrings.details}>
                <DetailRow label={fileStrings.name} value={getBaseName(preview.realPath)} />
                <DetailRow label={fileStrings.size} value={formatByteCount(preview.byteCount)} />
                <DetailRow label={fileStrings.modified} value={dayjs(preview.modifiedAt).format('D MMM YYYY, HH:mm')} />
                <DetailRow label={fileStrings.path} value={preview.realPath} />
            </ListGroup>
        </ScrollContent>
    );
}

const styles = StyleSheet.create((theme) => ({
    row: { gap: 2, padding: theme.spacing.md },
}));
