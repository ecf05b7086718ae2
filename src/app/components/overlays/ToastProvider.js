import {createContext, useContext, useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Toast} from './Toast.js';
import {ToastLayer} from './ToastLayer.js';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;

const ToastContext = createContext(null);

/**
 * Returns a stable function that shows and announces a message in place of the current one. Passing null hides it.
 *
 * @returns {(toast: {message: string, actionLabel?: string, onAction?: () => void} | null) => void}
 */
export function useToast() {
    return useContext(ToastContext);
}

/** `bottomOffset` is the height that a toast leaves free for the controls at the bottom of the screen. */
export function ToastProvider({bottomOffset, children}) {
    const [toast, setToast] = useState(null);

    useEffect(() => {
        if (toast === null) {
            return undefined;
        }

        AccessibilityInfo.announceForAccessibility(toast.message);

        const timer = setTimeout(() => setToast(null), toast.onAction ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);

        return () => clearTimeout(timer);
    }, [toast]);

    function runAction() {
        setToast(null);
        toast.onAction();
    }

    return (
        <ToastContext value={setToast}>
            {children}
            <ToastLayer>
                {toast && (
                    <Toast actionLabel={toast.actionLabel} bottomOffset={bottomOffset} key={toast.message} message={toast.message} onAction={runAction} />
                )}
            </ToastLayer>
        </ToastContext>
    );
}
