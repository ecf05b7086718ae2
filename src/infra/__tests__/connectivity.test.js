import {createConnectivity} from '../connectivity.js';

const WIFI = {type: 'wifi', isConnected: true, isInternetReachable: false, details: {isConnectionExpensive: false, strength: 80}};
const CELLULAR = {type: 'cellular', isConnected: true, details: {isConnectionExpensive: true}};
const DISCONNECTED = {type: 'none', isConnected: false, details: {}};

let netInfo;
let states;
let unsubscribe;

beforeEach(() => {
    netInfo = {
        configure(configuration) {
            netInfo.configuration = configuration;
        },
        addEventListener(listener) {
            netInfo.emitState = listener;

            return () => {
                netInfo.isListenerRemoved = true;
            };
        },
    };
    states = [];
    unsubscribe = createConnectivity({netInfo}).subscribeToChanges((state) => states.push(state));
});

test('disables the reachability requests', () => {
    expect(netInfo.configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
    [WIFI, {isOffline: false, isMetered: false}],
    [CELLULAR, {isOffline: false, isMetered: true}],
    [DISCONNECTED, {isOffline: true, isMetered: true}],
    [
        {type: 'unknown', isConnected: false, details: null},
        {isOffline: false, isMetered: true},
    ],
])('maps %j to %j', (netInfoState, expectedState) => {
    netInfo.emitState(netInfoState);

    expect(states).toEqual([expectedState]);
});

test('reports only changes of the connection state', () => {
    [WIFI, {...WIFI, details: {...WIFI.details, strength: 40}}, DISCONNECTED, WIFI].forEach(netInfo.emitState);

    expect(states.map(({isOffline}) => isOffline)).toEqual([false, true, false]);
});

test('removes its NetInfo listener on unsubscribe', () => {
    unsubscribe();

    expect(netInfo.isListenerRemoved).toBe(true);
});

test('ignores an initial state that arrives after unsubscribe', () => {
    unsubscribe();
    netInfo.emitState(WIFI);

    expect(states).toEqual([]);
});
