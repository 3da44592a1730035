// Both stores ask for the address of the privacy policy, which must read without the app.
import { writeFileSync } from 'node:fs';
import { escapeUTF8 as text } from 'entities';
import { POLICIES } from '../src/app/pages/privacy/policy.ts';

const policies = Object.entries(POLICIES);
const links = policies.map(
  ([language, { title }]) => `<a href="#${language}" lang="${language}">${text(title)}</a>`,
);
const articles = policies.map(([language, { title, sections }]) => {
  const parts = sections.flatMap(([heading, ...paragraphs]) => [
    `<h3>${text(heading)}</h3>`,
    ...paragraphs.map((paragraph) => `<p>${text(paragraph)}</p>`),
  ]);
  return `<article id="${language}" lang="${language}"><h2>${text(title)}</h2>\n${parts.join('\n')}</article>`;
});

writeFileSync(
  'www/privacy-policy.html',
  `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Book Library: ${POLICIES.en.title}</title>
<link rel="icon" href="icon.svg">
<style>
  body { max-width: 40rem; margin: auto; padding: 1rem; background: #f6efe2; color: #2b2118; font: 1.0625rem/1.5 Georgia, serif; }
  a { display: inline-block; padding: 0.6rem 1rem 0.6rem 0; color: #8a3324; }
  article { margin-top: 2rem; border-top: 1px solid #dccfb7; }
</style>
<main>
<h1>Book Library</h1>
<nav>${links.join('\n')}</nav>
${articles.join('\n')}
</main>
`,
);
