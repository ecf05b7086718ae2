import Info from 'lucide-react-native/icons/info';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {SPACING, TOUCH_TARGET} from '#app/theme/metrics.js';
import {IconButton} from '../controls/IconButton.js';
import {Text} from '../Text.js';
import {Sheet} from './Sheet.js';

const ICON_SIZE = 16;

/** An info icon that opens `explanation` in a sheet. It takes only the icon's space; its touch target extends around it. */
export function InfoButton({title, explanation}) {
    const [isOpen, setIsOpen] = useState(false);

    return (
        <>
            <IconButton color="textSecondary" icon={Info} label={title} onPress={() => setIsOpen(true)} size={ICON_SIZE} style={styles.button} />
            {isOpen && (
                <Sheet onClose={() => setIsOpen(false)} title={title}>
                    <Text style={styles.explanation} variant="paragraph">
                        {explanation}
                    </Text>
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    button: {margin: (ICON_SIZE - TOUCH_TARGET) / 2},
    explanation: {paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg},
});
