import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Component} from 'react';
import {EmptyState} from './layout/EmptyState.js';
import {Screen} from './layout/Screen.js';
import {StackHeader} from './layout/StackHeader.js';

/** Replaces a screen that throws while rendering. With `onBack`, the player can also leave it. */
export class ErrorBoundary extends Component {
    state = {hasError: false};

    static getDerivedStateFromError() {
        return {hasError: true};
    }

    render() {
        const {children, onBack} = this.props;

        if (!this.state.hasError) {
            return children;
        }

        return (
            <Screen>
                {onBack && <StackHeader onBack={onBack} />}
                <EmptyState
                    actionLabel="Retry"
                    icon={TriangleAlert}
                    message="This screen couldn’t be shown. Your saved matches are safe."
                    onAction={() => this.setState({hasError: false})}
                    title="Something went wrong"
                />
            </Screen>
        );
    }
}
