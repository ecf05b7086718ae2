import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useState} from 'react';

/**
 * While `isRequired` is true, holds back every way of leaving the route (header button, Android back, iOS swipe) until the player confirms.
 *
 * @returns {{isPending: boolean, confirmLeave: () => void, cancelLeave: () => void}}
 */
export function useLeaveConfirmation(isRequired) {
    const navigation = useNavigation();
    const [pendingAction, setPendingAction] = useState(null);

    usePreventRemove(isRequired, ({data}) => setPendingAction(data.action));

    return {
        isPending: pendingAction !== null,
        confirmLeave() {
            setPendingAction(null);
            navigation.dispatch(pendingAction);
        },
        cancelLeave: () => setPendingAction(null),
    };
}
