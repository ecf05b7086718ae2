import {useState} from 'react';
import {ChipGroup} from '#app/components/controls/ChipGroup.js';
import {createOptions} from '#app/components/controls/options.js';
import {DeferredContent} from '#app/components/DeferredContent.js';
import {NEWS_CATEGORIES} from '#core/feed/enums.js';
import {CATEGORY_LABELS} from '#core/news/newsLabels.js';
import {EmptyNews} from './EmptyNews.js';
import {NewsList} from './NewsList.js';
import {NewsSkeleton} from './NewsSkeleton.js';

const CATEGORY_OPTIONS = [{value: null, label: 'All'}, ...createOptions(NEWS_CATEGORIES, (category) => CATEGORY_LABELS[category])];

/** The category chips and their posts. */
export function NewsBrowser({feed, onOpenPost}) {
    const [category, setCategory] = useState(null);

    return (
        <>
            <ChipGroup label="Category" onChange={setCategory} options={CATEGORY_OPTIONS} value={category} />
            {feed.status === 'loading' ? (
                <NewsSkeleton />
            ) : (
                <DeferredContent>
                    <NewsList
                        category={category}
                        emptyState={<EmptyNews category={category} feed={feed} onShowAll={() => setCategory(null)} />}
                        onOpenPost={onOpenPost}
                        onRefresh={feed.refreshAll}
                        posts={feed.bodies.posts}
                    />
                </DeferredContent>
            )}
        </>
    );
}
