import {StyleSheet} from 'react-native';
import {createOptions} from '#app/components/controls/options.js';
import {SegmentedControl} from '#app/components/controls/SegmentedControl.js';
import {SCREEN_MARGIN} from '#app/theme/metrics.js';
import {SIDE_LABELS} from '#core/draft/draftLabels.js';
import {SIDES} from '#core/draft/lineup.js';
import {TEAM_SIZE} from '#core/feed/enums.js';

function formatSideLabel(side, heroCount) {
    return `${SIDE_LABELS[side]} ${side === 'ban' ? heroCount : `${heroCount}/${TEAM_SIZE}`}`;
}

export function SideSelector({side, teams, onChange}) {
    const options = createOptions(SIDES, (value) => formatSideLabel(value, teams[value].length));

    return <SegmentedControl label="Add to" onChange={onChange} options={options} style={styles.selector} value={side} />;
}

const styles = StyleSheet.create({
    selector: {marginHorizontal: SCREEN_MARGIN},
});
