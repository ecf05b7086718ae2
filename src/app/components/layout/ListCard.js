import {Children, Fragment} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING} from '#app/theme/metrics.js';
import {Card} from './Card.js';
import {Divider} from './Divider.js';

/** A card with a divider between its children, which supply their own padding. */
export function ListCard({children, ...cardProps}) {
    return (
        <Card isPadded={false} {...cardProps}>
            {Children.toArray(children).map((child, index) => (
                <Fragment key={child.key}>
                    {index > 0 && <Divider style={styles.divider} />}
                    {child}
                </Fragment>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    divider: {marginHorizontal: SPACING.md},
});
