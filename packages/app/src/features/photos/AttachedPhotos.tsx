import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import { Banner } from '@/components/Banner';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { useRuntime } from '@/runtime/runtimeHooks';
import { photoStrings } from '@/strings/chat';
import { commonStrings } from '@/strings/common';
import { describeError } from '@/strings/errors';
import { appTheme } from '@/theme/appTheme';
import type { PhotoAttachments } from './PhotoAttachments';

const THUMBNAIL_STYLE = { width: 64, height: 64, borderRadius: appTheme.radii.control };

/** The thumbnails above the composer's field, and what went wrong with them. */
export function AttachedPhotos({ attachments }: { attachments: PhotoAttachments }): ReactNode {
    const { openSystemSettings } = useRuntime().services;
    const { photos, pickFailure } = useStore(attachments.store);
    const failedPhoto = photos.find(({ error }) => error);
    if (photos.length === 0 && !pickFailure) {
        return null;
    }
    return (
        <View style={styles.container}>
            {pickFailure === 'unreadable' && <Banner message={photoStrings.pickFailed} />}
            {pickFailure === 'denied' && (
                <Banner
                    tone="neutral"
                    message={photoStrings.cameraDenied}
                    action={{ label: commonStrings.openSettings, onPress: openSystemSettings }}
                />
            )}
            {failedPhoto && (
                <Banner
                    message={describeError(failedPhoto.error)}
                    action={{ label: commonStrings.retry, onPress: () => attachments.retryFailedUploads() }}
                />
            )}
            <View style={styles.photos}>
                {photos.map((photo) => (
                    <View key={photo.id} style={styles.photo}>
                        <Pressable
                            role="button"
                            aria-label={photoStrings.remove}
                            onPress={() => attachments.removePhoto(photo)}
                            style={({ pressed }) => pressed && styles.pressed}
                        >
                            <Image source={photo.uri} cachePolicy="none" style={THUMBNAIL_STYLE} />
                            <View style={styles.removeMark}>
                                <Icon name="close" size={16} color="primaryText" />
                            </View>
                        </Pressable>
                        {photo.uploadedFraction < 1 && (
                            <ProgressBar label={photoStrings.uploading} fraction={photo.uploadedFraction} />
                        )}
                    </View>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    container: { gap: theme.spacing.sm, padding: theme.spacing.sm, paddingBottom: 0 },
    photos: { flexDirection: 'row', gap: theme.spacing.sm },
    photo: { gap: theme.spacing.xs },
    pressed: { opacity: theme.opacity.pressed },
    removeMark: {
        position: 'absolute',
        top: theme.spacing.xs,
        right: theme.spacing.xs,
        padding: 2,
        borderRadius: theme.radii.pill,
        backgroundColor: theme.colors.background,
    },
}));
