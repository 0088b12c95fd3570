import { ChatScreen } from '@/features/chat/ChatScreen';
import type { ScreenTable } from '@/navigation/screenTable';
import { NewSessionScreen } from './NewSessionScreen';
import type { SessionRoutes } from './routes';

export const sessionScreens: ScreenTable<SessionRoutes> = { NewSession: NewSessionScreen, Chat: ChatScreen };
