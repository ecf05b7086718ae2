import UserRoundX from 'lucide-react-native/icons/user-round-x';
import {EmptyState} from '#app/components/layout/EmptyState.js';

export function HeroNotFound({onBack}) {
    return <EmptyState actionLabel="Go back" icon={UserRoundX} message="This hero is no longer in the roster." onAction={onBack} title="Hero not found" />;
}
