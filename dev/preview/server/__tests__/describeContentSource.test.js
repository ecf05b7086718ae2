import {GENERATED_SAMPLE_DIRECTORY} from '../../../paths.js';
import {describeContentSource} from '../describeContentSource.js';

test.each([
    ['the sample', GENERATED_SAMPLE_DIRECTORY, 'Sample data', 'fictional'],
    ['CONTENT_DIRECTORY', '/srv/content', 'Your content', '/srv/content'],
    ['FEED_URL', undefined, 'Your feed', 'https://feed.example'],
])('describes %s', (sourceName, contentDirectory, expectedTitle, expectedText) => {
    const source = describeContentSource({feedUrl: 'https://feed.example', contentDirectory});

    expect(source).toEqual({title: expectedTitle, description: expect.stringContaining(expectedText)});
});
