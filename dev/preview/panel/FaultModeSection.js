import {useEffect, useState} from 'react';
import {FAULT_MODES} from '../../feed/faultModes.js';
import {getFaultMode, setFaultMode} from '../faultModeClient.js';
import {OptionGroup} from './OptionGroup.js';
import {PanelSection} from './PanelSection.js';

const FEED_URL = import.meta.env.FEED_URL;
const HAS_FAULT_MODES = import.meta.env.HAS_FAULT_MODES;

const LABEL_BY_MODE = {
    none: 'Normal',
    notModified: 'Always 304',
    delay: 'Slow',
    timeout: 'Timeout',
    serverError: 'Error 500',
    notFound: 'Error 404',
    empty: 'Empty lists',
    truncated: 'Truncated',
    loginPage: 'Wi-Fi login',
};
const OPTIONS = FAULT_MODES.map((mode) => ({value: mode, label: LABEL_BY_MODE[mode] ?? mode}));

export function FaultModeSection() {
    const [mode, setMode] = useState(null);
    const [hasFailed, setHasFailed] = useState(false);

    useEffect(() => {
        if (HAS_FAULT_MODES) {
            getFaultMode(FEED_URL).then(setMode, () => setHasFailed(true));
        }
    }, []);

    async function changeMode(nextMode) {
        try {
            await setFaultMode(FEED_URL, nextMode);
            setMode(nextMode);
            setHasFailed(false);
        } catch {
            setHasFailed(true);
        }
    }

    return (
        <PanelSection status={new URL(FEED_URL).host} title="Feed">
            {HAS_FAULT_MODES ? (
                <OptionGroup name="faultMode" onChange={changeMode} options={OPTIONS} value={mode} />
            ) : (
                <p>Fault modes belong to the stand-in feed. Start without FEED_URL to use them.</p>
            )}
            {hasFailed && <p role="alert">The feed did not answer. Check that npm run dev is still running.</p>}
        </PanelSection>
    );
}
