import ExternalLink from 'lucide-react-native/icons/external-link';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Server from 'lucide-react-native/icons/server';
import Smartphone from 'lucide-react-native/icons/smartphone';
import {ListCard} from '#app/components/layout/ListCard.js';
import {Section} from '#app/components/layout/Section.js';
import {StatementRow} from './StatementRow.js';

/** Revise this note with any change to the feed's requests, the server's logging or the ad banner. */
export function PrivacyNote() {
    return (
        <Section label="Privacy" testID="privacy-note">
            <ListCard>
                <StatementRow icon={EyeOff} title="No account, no tracking">
                    Lanecall collects no personal data and shares none with third parties. It contains no analytics and no ad network.
                </StatementRow>
                <StatementRow icon={Smartphone} title="Your records stay on this phone">
                    Matches, quiz scores, starred heroes and your draft are never uploaded. They leave the phone only when you export a backup in Settings.
                </StatementRow>
                <StatementRow icon={Server} title="What our server sees">
                    Your phone’s IP address and what it asks for, such as a rank and region, an image or a video. The address is held in memory to answer and to
                    limit excessive requests. It isn’t logged.
                </StatementRow>
                <StatementRow icon={ExternalLink} title="Links to other sites">
                    A link in a guide or a news post opens in your browser, where that site’s privacy policy applies.
                </StatementRow>
            </ListCard>
        </Section>
    );
}
