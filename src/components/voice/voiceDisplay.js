import { t } from '../../i18n/index.js';

/** Returns "0:31". */
export function formatRecordingTime(durationMs) {
  const totalSeconds = Math.floor(durationMs / 1000);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Describes an unfinished voice note. */
export function formatVoiceStatus({ transcriptStatus, isSilent }) {
  if (transcriptStatus === 'done') return t('voice.statuses.draft');
  if (transcriptStatus === 'pending') return t('voice.statuses.pending');
  return t(isSilent ? 'voice.statuses.silent' : 'voice.statuses.failed');
}
