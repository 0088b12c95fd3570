import {
    BottomSheetBackdrop,
    type BottomSheetBackdropProps,
    BottomSheetModal,
    BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { commonStrings } from '@/strings/common';
import { appTheme } from '@/theme/appTheme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const BACKGROUND_STYLE = { backgroundColor: appTheme.colors.bar, borderWidth: 1, borderColor: appTheme.colors.border };
const HANDLE_STYLE = { backgroundColor: appTheme.colors.tertiaryText };

export interface SheetProps {
    isOpen: boolean;
    onClose: () => void;
    title: string;
    children?: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
    return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.7} />;
}

/** A bottom sheet. Its children are rendered outside the screen, so they cannot use the screen's route. */
export function Sheet({ isOpen, onClose, title, children }: SheetProps): ReactNode {
    const modalRef = useRef<BottomSheetModal>(null);
    // Dismissing a modal that is not presented makes the library ignore every later `present`.
    const isPresentedRef = useRef(false);
    const insets = useSafeAreaInsets();

    useEffect(() => {
        if (isOpen) {
            Keyboard.dismiss();
            modalRef.current?.present();
        } else if (isPresentedRef.current) {
            modalRef.current?.dismiss();
        }
        isPresentedRef.current = isOpen;
    }, [isOpen]);

    useEffect(() => {
        if (!isOpen || Platform.OS !== 'android') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onClose();
            return true;
        });
        return () => subscription.remove();
    }, [isOpen, onClose]);

    function handleDismiss(): void {
        if (isPresentedRef.current) {
            isPresentedRef.current = false;
            onClose();
        }
    }

    return (
        <BottomSheetModal
            ref={modalRef}
            accessible={false}
            topInset={insets.top + appTheme.spacing.xxl}
            backdropComponent={Backdrop}
            backgroundStyle={BACKGROUND_STYLE}
            handleIndicatorStyle={HANDLE_STYLE}
            onDismiss={handleDismiss}
        >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View role="dialog" aria-modal aria-label={title} style={styles.content(insets.bottom)}>
                    <View style={styles.header}>
                        <AppText variant="header" role="heading" style={styles.title}>
                            {title}
                        </AppText>
                        <IconButton icon="close" label={commonStrings.close} onPress={onClose} />
                    </View>
                    {children}
                </View>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}

const styles = StyleSheet.create((theme) => ({
    content: (bottomInset: number) => ({
        width: '100%',
        maxWidth: theme.maxContentWidth,
        alignSelf: 'center',
        gap: theme.spacing.md,
        paddingHorizontal: theme.spacing.lg,
        paddingBottom: bottomInset + theme.spacing.lg,
    }),
    header: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1 },
}));
