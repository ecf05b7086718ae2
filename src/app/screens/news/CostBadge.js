import Gem from 'lucide-react-native/icons/gem';
import {Badge} from '#app/components/Badge.js';
import {formatLowestCost} from '#core/news/newsLabels.js';

export function CostBadge({costs}) {
    const label = formatLowestCost(costs);

    return label === null ? null : <Badge color="diamond" icon={Gem} label={label} testID="cost-badge" />;
}
