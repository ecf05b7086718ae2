import UserRound from 'lucide-react-native/icons/user-round';
import {Image, StyleSheet, View} from 'react-native';
import {useImageSource} from '#app/hooks/useImageSource.js';
import {useTheme} from '#app/theme/ThemeProvider.js';
import {Icon} from '../Icon.js';

/** Shows the feed image at `path`, or a silhouette when `path` is null or the image cannot be loaded. `style` must set its size. */
export function FeedImage({path, placeholderIcon = UserRound, placeholderSize = 32, style, testID, ...imageProps}) {
    const {fillStyles} = useTheme();
    const {source, reportError} = useImageSource(path);
    const frameStyle = [fillStyles.surfaceRaised, style];

    if (source === null) {
        return (
            <View style={[styles.placeholder, frameStyle]} testID="image-placeholder">
                <View style={styles.silhouette}>
                    <Icon color="textSecondary" icon={placeholderIcon} isFilled={placeholderIcon === UserRound} size={placeholderSize} />
                </View>
            </View>
        );
    }

    // Without the key, iOS shows the previous image of a reused row until the new one has downloaded.
    return (
        <Image
            accessibilityIgnoresInvertColors
            fadeDuration={0}
            key={path}
            onError={reportError}
            source={source}
            style={frameStyle}
            testID={testID}
            {...imageProps}
        />
    );
}

const styles = StyleSheet.create({
    placeholder: {alignItems: 'center', justifyContent: 'center'},
    silhouette: {opacity: 0.55},
});
