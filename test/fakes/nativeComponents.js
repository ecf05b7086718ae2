// Each fake is a View that keeps its props, so a test can read them or call one with `fireEvent(element, 'load')`.
import {View} from 'react-native';

export function FakeWebView(props) {
    return <View {...props} testID="web-view" />;
}

export function FakeDatePicker(props) {
    return <View {...props} testID="date-picker" />;
}

export function FakeAdBanner(props) {
    return <View {...props} testID="fake-ad" />;
}
