import FileX from 'lucide-react-native/icons/file-x';
import {useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {ArticleSkeleton} from '#app/components/layout/ArticleSkeleton.js';
import {EmptyState} from '#app/components/layout/EmptyState.js';
import {ScrollContent} from '#app/components/layout/ScrollContent.js';
import {useServices} from '#app/hooks/useServices.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {MAX_PARAGRAPH_FONT_SCALE} from '#app/theme/typography.js';
import {buildArticlePage} from '#core/guides/articlePage.js';
import {GuideWebView} from './GuideWebView.js';
import {useArticleImages} from './useArticleImages.js';
import {useLoadAttempt} from './useLoadAttempt.js';

/** The page applies the font scale itself, so Android must not apply it again. */
const TEXT_ZOOM_PERCENT = 100;

export function ArticleView({guide}) {
    const {feedClient} = useServices();
    const {scheme, colors} = useTheme();
    const fontScale = Math.min(useWindowDimensions().fontScale, MAX_PARAGRAPH_FONT_SCALE);
    const dataUrlByPath = useArticleImages(guide.body ?? '');
    const attempt = useLoadAttempt();
    const html = useMemo(
        () => dataUrlByPath && buildArticlePage({guide, dataUrlByPath, resolveUrl: feedClient.resolveUrl, appearance: {scheme, colors, fontScale}}),
        [colors, dataUrlByPath, feedClient, fontScale, guide, scheme],
    );

    if (attempt.hasFailed) {
        return (
            <ScrollContent>
                <EmptyState actionLabel="Retry" icon={FileX} message="The text couldn’t be shown." onAction={attempt.retryLoad} title="Article unavailable" />
            </ScrollContent>
        );
    }

    if (html === null) {
        return <ArticleSkeleton />;
    }

    return (
        <GuideWebView
            html={html}
            javaScriptEnabled={false}
            key={attempt.key}
            onError={attempt.reportError}
            onProcessExit={attempt.reportProcessExit}
            testID="article-web-view"
            textZoom={TEXT_ZOOM_PERCENT}
        />
    );
}
