import {useState} from 'react';
import {RefreshControl} from 'react-native';
import {useTheme} from '#app/theme/ThemeProvider.js';

/** Pull-to-refresh for a list's `refreshControl` prop. On Android the list passes itself as `children`, so the other props are forwarded. */
export function FeedRefreshControl({onRefresh, ...refreshControlProps}) {
    const {colors} = useTheme();
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function runRefresh() {
        setIsRefreshing(true);
        await onRefresh();
        setIsRefreshing(false);
    }

    return (
        <RefreshControl
            colors={[colors.accent]}
            onRefresh={runRefresh}
            progressBackgroundColor={colors.surfaceRaised}
            refreshing={isRefreshing}
            tintColor={colors.accent}
            {...refreshControlProps}
        />
    );
}
