import {StyleSheet} from 'react-native';
import {MenuRow} from '#app/components/controls/MenuRow.js';
import {Sheet} from '#app/components/overlays/Sheet.js';
import {Text} from '#app/components/Text.js';
import {SPACING} from '#app/theme/metrics.js';
import {ROW_ACTIONS} from './rowActions.js';

/** The actions of `row` without a swipe. */
export function RowMenu({row, onAction, onClose}) {
    return (
        <Sheet onClose={onClose} title={row.hero.name}>
            <Text color="textSecondary" style={styles.details} variant="detail">
                {row.details.join(' · ')}
            </Text>
            {ROW_ACTIONS.map(({name, label, icon, isDestructive}) => (
                <MenuRow color={isDestructive ? 'negative' : undefined} icon={icon} key={name} label={label} onPress={() => onAction(name, row)} />
            ))}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    details: {paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg},
});
