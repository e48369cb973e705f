export const isWebLink = (url) => /^https?:\/\//i.test(url);

export const hostOf = (url) => new URL(url).hostname.replace(/^www\./, '');
