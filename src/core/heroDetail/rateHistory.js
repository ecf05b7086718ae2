import {convertToFixedPoint, FIXED_POINT_SCALE} from '../feed/statistics.js';
import {parseCalendarDate} from '../format/dates.js';

/** One displayed decimal, 0.1%, in fixed point. Every axis label is a multiple of it. */
const TICK_STEP = 10;

/** Keeps a change of 0.1% from filling the whole chart. */
const MIN_AXIS_SPAN = 4 * TICK_STEP;

/**
 * @typedef {object} RatePoint
 * @property {string} dataDate
 * @property {number} rate
 * @property {number} x From 0 at the first date to 1 at the last, in proportion to the days between them.
 * @property {number} y From 0 at the bottom of the axis to 1 at the top.
 *
 * @typedef {object} RateHistory
 * @property {RatePoint[][]} segments Runs of consecutive data dates. A date without a rate ends a run.
 * @property {number[]} axisRates The rates at the top, middle and bottom of the axis.
 * @property {RatePoint} firstPoint
 * @property {RatePoint} lastPoint
 * @property {number | null} change The last rate minus the first; null with one date.
 */

/** Returns the fixed-point limits of an axis that contains `rates` and stays within 0% to 100%. */
function calculateAxisLimits(rates) {
    const lowerBound = Math.floor(convertToFixedPoint(Math.min(...rates)) / TICK_STEP) * TICK_STEP;
    const dataSpan = convertToFixedPoint(Math.max(...rates)) - lowerBound;
    const span = Math.max(Math.ceil(dataSpan / (2 * TICK_STEP)) * 2 * TICK_STEP, MIN_AXIS_SPAN);
    const margin = Math.floor((span - dataSpan) / (2 * TICK_STEP)) * TICK_STEP;
    const lowerLimit = Math.min(Math.max(lowerBound - margin, 0), FIXED_POINT_SCALE - span);

    return [lowerLimit, lowerLimit + span];
}

/** @returns {RateHistory | null} Null when `heroId` has no `rateKey` value on any date. */
export function buildRateHistory(trends, heroId, rateKey) {
    const cells = trends[rateKey][trends.heroIds.indexOf(heroId)] ?? [];
    const samples = cells.flatMap((cell, dateIndex) =>
        cell === null ? [] : {dateIndex, dataDate: trends.dataDates[dateIndex], rate: cell / FIXED_POINT_SCALE},
    );

    if (samples.length === 0) {
        return null;
    }

    const [minRate, maxRate] = calculateAxisLimits(samples.map(({rate}) => rate)).map((limit) => limit / FIXED_POINT_SCALE);
    const firstDate = parseCalendarDate(samples[0].dataDate);
    const countDays = (dataDate) => parseCalendarDate(dataDate).diff(firstDate, 'days', true);
    const totalDayCount = countDays(samples.at(-1).dataDate);
    const segments = [];

    for (const {dateIndex, dataDate, rate} of samples) {
        if (segments.length === 0 || cells[dateIndex - 1] === null) {
            segments.push([]);
        }

        segments.at(-1).push({dataDate, rate, x: totalDayCount === 0 ? 0.5 : countDays(dataDate) / totalDayCount, y: (rate - minRate) / (maxRate - minRate)});
    }

    const firstPoint = segments[0][0];
    const lastPoint = segments.at(-1).at(-1);

    return {
        segments,
        axisRates: [maxRate, (minRate + maxRate) / 2, minRate],
        firstPoint,
        lastPoint,
        change: samples.length === 1 ? null : lastPoint.rate - firstPoint.rate,
    };
}
