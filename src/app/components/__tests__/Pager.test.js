import {fireEvent, render, screen} from '@testing-library/react-native';
import {Pager} from '../Pager.js';

const PAGE_WIDTH = 390;

test.each([
    [PAGE_WIDTH, [[0]]],
    [0, []],
])('a scroll to offset 0 of a list that is %i wide reports the indexes %j', (width, expectedCalls) => {
    const onChangeIndex = jest.fn();
    render(<Pager index={1} items={[{id: 'a'}, {id: 'b'}]} onChangeIndex={onChangeIndex} pageWidth={PAGE_WIDTH} renderPage={() => null} testID="pager" />);

    fireEvent.scroll(screen.getByTestId('pager'), {
        nativeEvent: {contentOffset: {x: 0, y: 0}, contentSize: {width: 2 * width, height: 100}, layoutMeasurement: {width, height: 100}},
    });

    expect(onChangeIndex.mock.calls).toEqual(expectedCalls);
});
