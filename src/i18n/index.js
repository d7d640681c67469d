import { createInstance } from 'i18next';

import { common } from './common.js';
import { due } from './due.js';
import { handoff } from './handoff.js';
import { medications } from './medications.js';
import { notes } from './notes.js';
import { patients } from './patients.js';
import { privacy } from './privacy.js';
import { reports } from './reports.js';
import { settings } from './settings.js';
import { shifts } from './shifts.js';
import { storage } from './storage.js';
import { tasks } from './tasks.js';
import { time } from './time.js';
import { vitals } from './vitals.js';
import { voice } from './voice.js';

const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: {
    en: {
      translation: {
        common,
        due,
        handoff,
        medications,
        notes,
        patients,
        privacy,
        reports,
        settings,
        shifts,
        storage,
        tasks,
        time,
        vitals,
        voice,
      },
    },
  },
  // The text is not HTML; escaping would turn "120/80" into "120&#x2F;80".
  interpolation: { escapeValue: false },
});

export const t = i18n.getFixedT('en');
