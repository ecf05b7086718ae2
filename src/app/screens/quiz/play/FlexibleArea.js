import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

/** Takes the free height, from `minHeight` to `maxHeight`, and centres `children(height)` in it. */
export function FlexibleArea({minHeight, maxHeight, children}) {
    const [height, setHeight] = useState(minHeight);

    return (
        <View onLayout={({nativeEvent}) => setHeight(Math.max(nativeEvent.layout.height, minHeight))} style={[styles.area, {maxHeight, minHeight}]}>
            <View style={[StyleSheet.absoluteFill, styles.content]}>{children(height)}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    area: {flexGrow: 1},
    content: {alignItems: 'center', justifyContent: 'center'},
});
