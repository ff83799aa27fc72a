import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { Notice } from '../../../components/molecules/Notice';
import { t } from '../../../core/i18n.js';

/** What the backend found unusual when the attempt arrived. */
export function AttemptFlags({ attempt: { flags, clockOffsetS } }) {
  const gap = formatDistanceStrict(0, (clockOffsetS ?? 0) * 1000);
  return flags.map((flag) => (
    <Notice
      key={flag}
      tone="warning"
      icon="flag-outline"
      text={t(`attempt.flag.${flag}`, { gap })}
    />
  ));
}
