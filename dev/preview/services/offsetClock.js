import {systemClock} from '#infra/systemServices.js';
import {getSettings} from '../previewSettings.js';

/** @type {import('#core/ports.js').Clock} */
export const offsetClock = {getTime: () => systemClock.getTime() + getSettings().clockOffsetMs};
