import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from './ErrorBoundary';

function renderFailingScreen() {
    // React logs every error that a boundary catches.
    console.error.mockImplementation(() => undefined);
    const error = new Error('Rendering failed');
    const Screen = jest.fn(() => {
        throw error;
    });
    const onError = jest.fn();
    render(
        <ErrorBoundary onError={onError}>
            <Screen />
        </ErrorBoundary>,
    );
    return { Screen, error, onError };
}

it('reports a rendering error', () => {
    const { error, onError } = renderFailingScreen();

    expect(onError).toHaveBeenCalledWith(error);
});

it('offers a way back', () => {
    const { Screen } = renderFailingScreen();
    Screen.mockImplementation(() => <Text>Agents</Text>);

    fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));

    expect(screen.getByText('Agents')).toBeVisible();
});
