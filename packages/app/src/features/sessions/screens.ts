import { ChatScreen } from '@/features/chat/ChatScreen';
import { ChatImageScreen } from '@/features/photos/ChatImageScreen';
import type { ScreenTable } from '@/navigation/screenTable';
import { ArchivedSessionsScreen } from './ArchivedSessionsScreen';
import { NewSessionScreen } from './NewSessionScreen';
import type { SessionRoutes } from './routes';
import { SessionDetailsScreen } from './SessionDetailsScreen';

export const sessionScreens: ScreenTable<SessionRoutes> = {
    NewSession: NewSessionScreen,
    ArchivedSessions: ArchivedSessionsScreen,
    SessionDetails: SessionDetailsScreen,
    Chat: ChatScreen,
    ChatImage: ChatImageScreen,
};
