import {GENERATED_SAMPLE_DIRECTORY} from '../../paths.js';

/** Returns the `title` and `description` of the control panel. Only a stand-in feed has a `contentDirectory`. */
export function describeContentSource({feedUrl, contentDirectory}) {
    if (contentDirectory === undefined) {
        return {title: 'Your feed', description: `The content comes from ${feedUrl}.`};
    }

    if (contentDirectory === GENERATED_SAMPLE_DIRECTORY) {
        return {title: 'Sample data', description: 'The sample’s heroes, statistics and news are fictional.'};
    }

    return {title: 'Your content', description: `The content comes from ${contentDirectory}.`};
}
