import Newspaper from 'lucide-react-native/icons/newspaper';
import {useCallback} from 'react';
import {FanArtScreen} from '#app/screens/fanArt/FanArtScreen.js';
import {FanArtViewerScreen} from '#app/screens/fanArt/FanArtViewerScreen.js';
import {NewsDetailScreen} from '#app/screens/news/detail/NewsDetailScreen.js';
import {NewsScreen} from '#app/screens/news/NewsScreen.js';
import {EDGE_BACK_GESTURE_OPTIONS} from '../routeOptions.js';
import {useOpenHero} from '../useOpenHero.js';

function NewsRoute({navigation}) {
    const openPost = useCallback((postId) => navigation.navigate('NewsDetail', {postId}), [navigation]);

    return <NewsScreen onOpenPost={openPost} />;
}

function NewsDetailRoute({navigation, route}) {
    return <NewsDetailScreen onBack={() => navigation.goBack()} onOpenHero={useOpenHero()} postId={route.params.postId} />;
}

function FanArtRoute({navigation}) {
    const openPiece = useCallback((pieceId) => navigation.navigate('FanArtViewer', {pieceId}), [navigation]);

    return <FanArtScreen onBack={() => navigation.goBack()} onOpenPiece={openPiece} />;
}

function FanArtViewerRoute({navigation, route}) {
    return <FanArtViewerScreen initialPieceId={route.params.pieceId} onClose={() => navigation.goBack()} onOpenHero={useOpenHero()} />;
}

export const newsRoutes = [
    {name: 'News', component: NewsRoute, tabIcon: Newspaper},
    {name: 'NewsDetail', component: NewsDetailRoute, options: EDGE_BACK_GESTURE_OPTIONS},
    {name: 'FanArt', component: FanArtRoute},
    {name: 'FanArtViewer', component: FanArtViewerRoute, options: {...EDGE_BACK_GESTURE_OPTIONS, animation: 'fade', animationDuration: 200}},
];
