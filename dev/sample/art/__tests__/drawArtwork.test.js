import {drawArtwork} from '../drawArtwork.js';

const ARTWORK = {path: 'news/wolf.jpg', composition: 'moon', icon: 'wolf-head', hue: 200};
const SIZE = {width: 320, height: 180};

test('draws the same random details on every call', () => {
    expect(drawArtwork(ARTWORK, SIZE)).toBe(drawArtwork(ARTWORK, SIZE));
});

test('names an unknown icon', () => {
    expect(() => drawArtwork({...ARTWORK, icon: 'wolf-hed'}, SIZE)).toThrow('icon must be a name in @iconify-json/game-icons, received "wolf-hed"');
});

test('names an unknown composition', () => {
    expect(() => drawArtwork({...ARTWORK, composition: 'collage'}, SIZE)).toThrow(/composition must be one of .*, received "collage"/);
});
