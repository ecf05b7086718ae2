import {View} from 'react-native';
import {Skeleton} from '#app/components/layout/Skeleton.js';
import {SkeletonBlock} from '#app/components/layout/SkeletonBlock.js';
import {RADIUS} from '#app/theme/metrics.js';

export function SummarySkeleton({style}) {
    return (
        <View style={style}>
            <Skeleton>
                <SkeletonBlock height={106} radius={RADIUS.card} width="100%" />
            </Skeleton>
        </View>
    );
}
