import {render, screen} from '@testing-library/react-native';
import {Polyline} from 'react-native-svg';
import {ThemeProvider} from '#app/theme/ThemeProvider.js';
import {buildRateHistory} from '#core/heroDetail/rateHistory.js';
import {advanceTime, dispatchEvent} from '#test/support/appDriver.js';
import {RadarChart} from '../RadarChart.js';
import {RateChart} from '../RateChart.js';

const SERIES = [{scores: {durability: 100, offense: 50, abilityEffects: 0, difficulty: 20}, color: 'accent'}];

async function renderChart(chart) {
    render(<ThemeProvider preference="dark">{chart}</ThemeProvider>);
    await advanceTime(0);
}

async function renderRateChart(cells) {
    const trends = {dataDates: cells.map((_, index) => `2027-01-0${index + 1}`), heroIds: ['aldric'], winRate: [cells]};

    await renderChart(<RateChart history={buildRateHistory(trends, 'aldric', 'winRate')} label="Win rate" />);
    await dispatchEvent(screen.getByTestId('rate-plot'), 'layout', {nativeEvent: {layout: {width: 300}}});
}

test('the radar chart describes a series without a label by its scores alone', async () => {
    await renderChart(<RadarChart series={SERIES} />);

    expect(screen.getByRole('img')).toHaveAccessibleName('Ability scores out of 100. Durability 100, Offense 50, Ability Effects 0, Difficulty 20');
});

test('the radar chart plots each score on its axis, clockwise from the top', async () => {
    await renderChart(<RadarChart series={SERIES} size={112} />);

    expect(screen.getAllByTestId('radar-vertex').map(({props}) => [Math.round(props.cx), Math.round(props.cy)])).toEqual([
        [56, 6],
        [81, 56],
        [56, 56],
        [46, 56],
    ]);
});

test('the rate chart describes its ends and its range', async () => {
    await renderRateChart([5000, 5400, 4900, 5100]);

    expect(screen.getByRole('img')).toHaveAccessibleName('Win rate from 50.0% on 1 Jan 2027 to 51.0% on 4 Jan 2027, lowest 49.0%, highest 54.0%');
});

test('the rate chart describes a single date', async () => {
    await renderRateChart([5000]);

    expect(screen.getByRole('img')).toHaveAccessibleName('Win rate 50.0% on 1 Jan 2027');
});

test('the rate chart draws no line across a gap', async () => {
    await renderRateChart([5000, 5100, null, 5200, 5300]);

    expect(screen.UNSAFE_getAllByType(Polyline).map(({props}) => props.points.split(' ').length)).toEqual([2, 2]);
});
