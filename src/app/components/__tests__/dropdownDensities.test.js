import Globe from 'lucide-react-native/icons/globe';
import {selectDensity} from '../controls/dropdownDensities.js';

const DROPDOWN = {icon: Globe, options: [{value: 'global', label: 'Global'}], value: 'global'};

test('keeps the icon when the dropdown fits', () => {
    expect(selectDensity([DROPDOWN], 104, 1).iconSize).toBe(16);
});

test('hides the icon when the dropdown does not fit with it', () => {
    expect(selectDensity([DROPDOWN], 103, 1).iconSize).toBe(0);
});

test('counts the width of every dropdown', () => {
    expect(selectDensity([DROPDOWN, DROPDOWN], 200, 1).iconSize).toBe(0);
});

test('counts the font scale', () => {
    expect(selectDensity([DROPDOWN], 104, 1.3).iconSize).toBe(0);
});

test('returns the condensed density when none fits', () => {
    expect(selectDensity([DROPDOWN], 10, 1).labelStyle.fontFamily).toBe('BarlowCondensed-SemiBold');
});
