import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';

/** What a row offers by swipe, in its menu and to a screen reader. */
export const ROW_ACTIONS = [
    {name: 'edit', label: 'Edit', icon: Pencil, isDestructive: false},
    {name: 'delete', label: 'Delete', icon: Trash, isDestructive: true},
];
