import { i18n } from '../../i18n/i18n.js';

const UNITS = [
  { name: 'days', durationMs: 86_400_000 },
  { name: 'hours', durationMs: 3_600_000 },
  { name: 'minutes', durationMs: 60_000 },
];

/** Formats `elapsedMs` in its largest whole unit, such as "Waiting 2 h". */
export function formatWaitingTime(elapsedMs) {
  const unit = UNITS.find(({ durationMs }) => elapsedMs >= durationMs);
  if (!unit) {
    return i18n.t('moderation.waiting.now');
  }
  const amount = Math.floor(elapsedMs / unit.durationMs);
  return i18n.t(`moderation.waiting.${unit.name}`, { amount });
}
