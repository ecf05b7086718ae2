import Clock from 'lucide-react-native/icons/clock';
import Power from 'lucide-react-native/icons/power';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import {useSyncExternalStore} from 'react';
import {advanceClock, clearStorage, expireCache, HOUR_MS, resetClock, setAdResult, setOffline, STALE_AGE_MS} from '../previewControls.js';
import {getSettings, subscribeToSettings} from '../previewSettings.js';
import {ActionButton} from './ActionButton.js';
import {FaultModeSection} from './FaultModeSection.js';
import {OptionGroup} from './OptionGroup.js';
import {PanelSection} from './PanelSection.js';
import './controls.css';

const CONNECTION_OPTIONS = [
    {value: false, label: 'Online'},
    {value: true, label: 'Offline'},
];

const AD_OPTIONS = [
    {value: 'load', label: 'Loads'},
    {value: 'fail', label: 'Fails'},
];

function useSetting(name) {
    return useSyncExternalStore(subscribeToSettings, () => getSettings()[name]);
}

export function ControlPanel({onRelaunch}) {
    const isOffline = useSetting('isOffline');
    const adResult = useSetting('adResult');
    const clockOffsetMs = useSetting('clockOffsetMs');

    return (
        <aside aria-labelledby="panel-title" className="panel">
            <header>
                <p className="panel-label">Lanecall preview</p>
                <h1 id="panel-title">{import.meta.env.CONTENT_TITLE}</h1>
                <p>{import.meta.env.CONTENT_DESCRIPTION} These controls are not part of the phone app.</p>
            </header>
            <div className="panel-card">
                <FaultModeSection />
                <PanelSection title="Connection">
                    <OptionGroup name="connection" onChange={setOffline} options={CONNECTION_OPTIONS} value={isOffline} />
                </PanelSection>
                <PanelSection title="Ad banner">
                    <OptionGroup name="adResult" onChange={setAdResult} options={AD_OPTIONS} value={adResult} />
                </PanelSection>
                <PanelSection status={clockOffsetMs === 0 ? 'Real time' : `${Math.round(clockOffsetMs / HOUR_MS)} hours ahead`} title="Clock">
                    <div className="actions">
                        <ActionButton icon={Clock} label="Advance 7 hours" onClick={() => onRelaunch(() => advanceClock(STALE_AGE_MS))} />
                        <ActionButton disabled={clockOffsetMs === 0} icon={Undo} label="Reset" onClick={() => onRelaunch(resetClock)} />
                    </div>
                </PanelSection>
                <PanelSection title="App">
                    <div className="actions">
                        <ActionButton icon={RefreshCw} label="Refresh" onClick={() => onRelaunch(expireCache)} />
                        <ActionButton icon={Power} label="Relaunch" onClick={() => onRelaunch()} />
                    </div>
                    <ActionButton icon={Trash} isDestructive label="Clear storage" onClick={() => onRelaunch(clearStorage)} />
                    <p>Refresh takes the place of pull-to-refresh. Clear storage deletes the cache and your records, like a fresh install.</p>
                </PanelSection>
            </div>
        </aside>
    );
}
