import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useRef, useState} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {createOptions} from '#app/components/controls/options.js';
import {SegmentedControl} from '#app/components/controls/SegmentedControl.js';
import {HeroPortrait} from '#app/components/heroes/HeroPortrait.js';
import {ScrollContent} from '#app/components/layout/ScrollContent.js';
import {Section} from '#app/components/layout/Section.js';
import {SPACING} from '#app/theme/metrics.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {LANES} from '#core/feed/enums.js';
import {COUNT_LABELS, RESULT_LABELS} from '#core/matches/matchLabels.js';
import {COUNT_FIELDS, RESULTS} from '#core/matches/userMatch.js';
import {CountInput} from './CountInput.js';
import {DateField} from './DateField.js';
import {FieldButton} from './FieldButton.js';
import {FieldError} from './FieldError.js';

const RESULT_OPTIONS = createOptions(RESULTS, (result) => RESULT_LABELS[result]);
const LANE_OPTIONS = createOptions(LANES);

export function MatchFormFields({form, errors, onChangeField, onChooseHero}) {
    const {isMotionReduced} = useTheme();
    const scrollViewRef = useRef(null);
    const [isDatePickerOpen, setIsDatePickerOpen] = useState(false);

    /** The inline calendar and the date's error appear at the end of the form, below the edge of a small screen. */
    function revealDateField() {
        if (isDatePickerOpen || (errors.playedOn && !Keyboard.isVisible())) {
            scrollViewRef.current.scrollToEnd({animated: !isMotionReduced});
        }
    }

    function chooseHero() {
        Keyboard.dismiss();
        onChooseHero();
    }

    return (
        <ScrollContent onContentSizeChange={revealDateField} ref={scrollViewRef}>
            <FieldButton
                error={errors.hero}
                label="Hero"
                leadingElement={<HeroPortrait hero={form.hero} size={36} />}
                onPress={chooseHero}
                placeholder="Choose a hero"
                testID="match-hero-field"
                trailingIcon={ChevronRight}
                value={form.hero?.name}
            />
            <Section label="Result">
                <SegmentedControl label="Result" onChange={(result) => onChangeField('result', result)} options={RESULT_OPTIONS} value={form.result} />
            </Section>
            <View style={styles.counts}>
                <View style={styles.countInputs}>
                    {COUNT_FIELDS.map((field) => (
                        <CountInput
                            error={errors[field]}
                            key={field}
                            label={COUNT_LABELS[field]}
                            onChange={(text) => onChangeField(field, text)}
                            testID={`${field}-input`}
                            value={form[field]}
                        />
                    ))}
                </View>
                {COUNT_FIELDS.map((field) => (
                    <FieldError key={field} message={errors[field]} />
                ))}
            </View>
            <Section label="Lane">
                <SegmentedControl label="Lane" onChange={(lane) => onChangeField('lane', lane)} options={LANE_OPTIONS} value={form.lane} />
            </Section>
            <DateField
                error={errors.playedOn}
                isPickerOpen={isDatePickerOpen}
                onChange={(playedOn) => onChangeField('playedOn', playedOn)}
                onPickerOpenChange={setIsDatePickerOpen}
                value={form.playedOn}
            />
        </ScrollContent>
    );
}

const styles = StyleSheet.create({
    counts: {gap: SPACING.sm},
    countInputs: {flexDirection: 'row', gap: SPACING.sm},
});
