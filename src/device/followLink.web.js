export const followLink = attributes =>
  Object.assign(document.createElement('a'), attributes).click();
