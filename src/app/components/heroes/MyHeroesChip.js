import Star from 'lucide-react-native/icons/star';
import {Chip} from '../controls/Chip.js';

export function MyHeroesChip({isSelected, onChange}) {
    return <Chip icon={Star} isSelected={isSelected} label="My heroes" onPress={() => onChange(!isSelected)} role="checkbox" />;
}
