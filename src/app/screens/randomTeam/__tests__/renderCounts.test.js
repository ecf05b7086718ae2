import {EntranceView} from '#app/components/EntranceView.js';
import {pressByRole, pressElement} from '#test/support/appDriver.js';
import {getLockCheckbox, listTeamHeroes} from '#test/support/gamesDriver.js';
import {launchAtRoute} from '#test/support/matchLogDriver.js';

// Each slot has one EntranceView. The mock runs the real render function and records its calls.
jest.mock('#app/components/EntranceView.js', () => ({EntranceView: jest.fn(jest.requireActual('#app/components/EntranceView.js').EntranceView)}));

beforeEach(async () => {
    await launchAtRoute('RandomTeam');
});

test('choosing "Two teams" renders each slot once', async () => {
    EntranceView.mockClear();

    await pressByRole('radio', 'Two teams');

    expect(EntranceView).toHaveBeenCalledTimes(10);
});

test('a lock renders only its slot', async () => {
    EntranceView.mockClear();

    await pressElement(getLockCheckbox(listTeamHeroes()[0]));

    expect(EntranceView).toHaveBeenCalledTimes(1);
});

test('allowing duplicates renders no slot', async () => {
    await pressByRole('radio', 'Two teams');
    EntranceView.mockClear();

    await pressByRole('switch', 'Allow duplicates across teams');

    expect(EntranceView).not.toHaveBeenCalled();
});
