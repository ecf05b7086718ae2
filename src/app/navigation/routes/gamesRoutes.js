import {useEffect} from 'react';
import {QuizPlayScreen} from '#app/screens/quiz/play/QuizPlayScreen.js';
import {useQuizRound} from '#app/screens/quiz/play/useQuizRound.js';
import {QuizResultScreen} from '#app/screens/quiz/result/QuizResultScreen.js';
import {QuizSetupScreen} from '#app/screens/quiz/setup/QuizSetupScreen.js';
import {RandomTeamScreen} from '#app/screens/randomTeam/RandomTeamScreen.js';
import {isFullyAnswered} from '#core/quiz/quizRound.js';
import {MAIN_ACTION_HEIGHT} from '../routeOptions.js';
import {useLeaveConfirmation} from '../useLeaveConfirmation.js';
import {useOpenHero} from '../useOpenHero.js';

function QuizSetupRoute({navigation}) {
    return <QuizSetupScreen onBack={() => navigation.goBack()} onStart={() => navigation.navigate('QuizPlay')} />;
}

function QuizPlayRoute({navigation}) {
    const round = useQuizRound();
    const leaveConfirmation = useLeaveConfirmation(!isFullyAnswered(round));

    useEffect(() => {
        if (round.isFinished) {
            navigation.replace('QuizResult');
        }
    }, [navigation, round.isFinished]);

    return <QuizPlayScreen leaveConfirmation={leaveConfirmation} onClose={() => navigation.goBack()} round={round} />;
}

function QuizResultRoute({navigation}) {
    const openHero = useOpenHero();

    function openQuizPlay() {
        // The second tap of a double tap arrives after the route has been replaced.
        if (navigation.isFocused()) {
            navigation.replace('QuizPlay');
        }
    }

    return <QuizResultScreen onClose={() => navigation.goBack()} onOpenHero={openHero} onReplay={openQuizPlay} />;
}

function RandomTeamRoute({navigation}) {
    const openHero = useOpenHero();

    return <RandomTeamScreen onBack={() => navigation.goBack()} onOpenHero={openHero} />;
}

export const gamesRoutes = [
    {name: 'QuizSetup', component: QuizSetupRoute, toastOffset: MAIN_ACTION_HEIGHT},
    {name: 'QuizPlay', component: QuizPlayRoute},
    {name: 'QuizResult', component: QuizResultRoute, toastOffset: MAIN_ACTION_HEIGHT},
    {name: 'RandomTeam', component: RandomTeamRoute, toastOffset: MAIN_ACTION_HEIGHT},
];
