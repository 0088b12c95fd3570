import { Component, type ReactNode } from 'react';
import { commonStrings } from '@/strings/common';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
    onError: (error: unknown) => void;
    children: ReactNode;
}

/** Replaces the screens after a rendering error. Going back mounts them again, from the first screen. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasFailed: boolean }> {
    override state = { hasFailed: false };

    static getDerivedStateFromError(): { hasFailed: boolean } {
        return { hasFailed: true };
    }

    override componentDidCatch(error: unknown): void {
        this.props.onError(error);
    }

    override render(): ReactNode {
        if (!this.state.hasFailed) {
            return this.props.children;
        }
        return (
            <EmptyState
                icon="bug-outline"
                title={commonStrings.crashTitle}
                description={commonStrings.crashDescription}
                action={{ label: commonStrings.crashAction, onPress: () => this.setState({ hasFailed: false }) }}
            />
        );
    }
}
