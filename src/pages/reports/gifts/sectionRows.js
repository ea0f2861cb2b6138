const PREVIEW_LENGTH = 3;

/**
 * Sections as list rows: each one's heading, then its gifts. A long section that `isFolded` shows
 * its first few, and then a row of kind `rest`.
 */
export const sectionRows = (sections, isFolded = () => false) =>
  [].concat(
    ...sections.map(section => {
      const row = kind => ({ kind, id: `${kind}:${section.key}`, section });
      const { gifts } = section;
      return gifts.length > PREVIEW_LENGTH + 1 && isFolded(section)
        ? [row('heading'), ...gifts.slice(0, PREVIEW_LENGTH), row('rest')]
        : [row('heading')].concat(gifts);
    })
  );
