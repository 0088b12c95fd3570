import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { QueryContent } from '@/components/QueryContent';
import { StackScreen } from '@/components/StackScreen';
import type { SessionRoutes } from '@/features/sessions/routes';
import type { ScreenProps } from '@/navigation/screenTable';
import { photoStrings } from '@/strings/chat';
import { useChatImage } from './useChatImage';
import { ZoomableView } from './ZoomableView';

const IMAGE_STYLE = { flex: 1 };

export function ChatImageScreen({ route }: ScreenProps<SessionRoutes['ChatImage']>): ReactNode {
    return (
        <StackScreen title={photoStrings.imageTitle}>
            <QueryContent query={useChatImage(route.params.image)}>
                {(uri) => (
                    <ZoomableView>
                        <Image
                            source={uri}
                            accessible
                            accessibilityLabel={photoStrings.imageTitle}
                            contentFit="contain"
                            cachePolicy="none"
                            allowDownscaling={false}
                            style={IMAGE_STYLE}
                        />
                    </ZoomableView>
                )}
            </QueryContent>
        </StackScreen>
    );
}
