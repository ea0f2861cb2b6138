const encode = text => encodeURIComponent(text.replace(/\r?\n/g, '\r\n'));

export const mailLink = ({ to, subject = '', body = '' }) =>
  `mailto:${encode(to).replace('%40', '@')}?subject=${encode(subject)}&body=${encode(body)}`;
