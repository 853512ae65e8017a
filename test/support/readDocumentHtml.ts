const CHARACTERS = { amp: '&', lt: '<', gt: '>', quot: '"' };

function findAll(html, pattern) {
  return [...html.matchAll(pattern)].map((match) => match[1]);
}

/** Reads the HTML of a preview or a print. Every run of white space becomes one space. */
export function readDocumentHtml(html) {
  const pages = findAll(html, /<svg(.*?)<\/svg>/gs).map((svg) =>
    findAll(svg, /<text[^>]*>([^<]*)<\/text>/g)
      .join(' ')
      .replace(/&(amp|lt|gt|quot);/g, (_, name) => CHARACTERS[name])
      .replace(/\s+/g, ' '),
  );
  const imageUris = findAll(html, /<image[^>]* href="([^"]*)"/g);
  return { text: pages.join(' '), pages, imageUris };
}
