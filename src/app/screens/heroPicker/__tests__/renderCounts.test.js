import {HeroTile} from '#app/components/heroes/HeroTile.js';
import {CandidateRow} from '#app/screens/draft/suggestions/CandidateRow.js';
import {pressButton, pressByTestId} from '#test/support/appDriver.js';
import {launchDraft, pressTiles} from '#test/support/draftDriver.js';

// Each mock runs the real render function and records its calls.
jest.mock('#app/components/heroes/HeroTile.js', () => {
    const actualModule = jest.requireActual('#app/components/heroes/HeroTile.js');

    return {...actualModule, HeroTile: jest.fn(actualModule.HeroTile.type)};
});

jest.mock('#app/screens/draft/suggestions/CandidateRow.js', () => ({
    CandidateRow: jest.fn(jest.requireActual('#app/screens/draft/suggestions/CandidateRow.js').CandidateRow),
}));

beforeEach(async () => {
    await launchDraft();
    await pressByTestId('draft-slot-enemy-0');
    HeroTile.mockClear();
    CandidateRow.mockClear();
});

test('a placement renders only the tile that changed', async () => {
    await pressTiles(['kurai', 'sable']);

    expect(HeroTile.mock.calls.map(([props]) => props.hero.id)).toEqual(['kurai', 'sable']);
});

test('the suggestions under the picker render once, when it closes', async () => {
    await pressTiles(['kurai', 'sable']);
    expect(CandidateRow).not.toHaveBeenCalled();

    await pressButton('Done');

    expect(CandidateRow).toHaveBeenCalledTimes(10);
});
