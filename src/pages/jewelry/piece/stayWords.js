import { formatDate, formatDateInSentence, translate } from '../../../localization';

/** A stay in the wording of one `group` of strings, such as "At repair with Mall Shop". */
export const describeStay = ({ reason, withWhom }, group = 'stay.now') =>
  translate(`piece:${group}.${reason}${withWhom ? 'With' : ''}`, { who: withWhom });

/** The dates of a stay, which has no `endDate` while it is going on. */
export const describePeriod = (sentDate, endDate) => {
  const [from, to] = [sentDate, endDate].map(day => day && formatDate(day));
  if (!from || from === to) return to;
  return to
    ? translate('piece:history.period', { from, to: formatDateInSentence(endDate) })
    : translate('piece:history.since', { date: formatDateInSentence(sentDate) });
};
