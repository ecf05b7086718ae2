import {RANKS} from '../../../src/core/feed/enums.js';
import {createEnumParser} from '../values/names.js';
import {parseCount} from '../values/numbers.js';

export const UNIT_ADVICE = 'add % to its header or to each value';
export const HERO_COLUMN_ALIASES = ['hero', 'heroName', 'name'];

export const RANK_FIELD = {parse: createEnumParser(RANKS, (rank) => (rank === 'All' ? ['All ranks'] : []))};
export const MATCHES_FIELD = {parse: parseCount, isOptional: true, aliases: ['matchCount', 'matchesPlayed', 'totalMatches', 'games', 'gamesPlayed']};
