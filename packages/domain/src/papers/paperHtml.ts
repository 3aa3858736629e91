import { SIGNATURE_BOX } from '../contracts/signature.ts';
import { PAPER_LABELS, type Paper, type PaperFact } from './paper.ts';

// Borders and no backgrounds, since printers leave backgrounds out.
const STYLE = `
  @page { size: A4; margin: 16mm }
  body { margin: 0; color: #14171F; font: 15px/1.6 system-ui, sans-serif; overflow-wrap: anywhere }
  h1, h2, p, figure { margin: 0 }
  h1 { font-size: 28px }
  h2 { font-size: 20px }
  small, th { color: #596173; font-size: 14px; font-weight: normal; text-align: start }
  header { display: flex; justify-content: space-between; align-items: center; gap: 32px; padding-bottom: 20px; border-bottom: 3px solid #4A46D6 }
  header div { flex: none; text-align: end }
  .warning { margin-top: 24px; padding: 12px; border: 2px solid; border-radius: 12px; color: #BE2633; font-weight: bold; text-align: center }
  .amount { margin: 32px 0 20px; padding: 20px; border: 1px solid #4A46D6; border-radius: 16px; text-align: center }
  .amount p { font-size: 38px; font-weight: bold }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 11px 0; border-bottom: 1px solid #E1E4EA }
  th { width: 35% }
  td { font-weight: 600; text-align: end }
  .terms { margin-top: 20px }
  .terms p { white-space: pre-wrap; unicode-bidi: plaintext }
  footer { display: flex; justify-content: space-between; align-items: flex-start; gap: 32px; margin-top: 48px; break-inside: avoid }
  figure { width: 220px; text-align: center }
  figcaption { padding-top: 6px; border-top: 1px solid #7F8798 }
  path { fill: none; stroke: #14171F; stroke-width: 4; stroke-linecap: round; stroke-linejoin: round }
  img { width: 150px; height: 150px; object-fit: contain }`;

function asText(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function factRow({ label, value }: PaperFact): string {
  return `<tr><th>${asText(label)}</th><td>${asText(value)}</td></tr>`;
}

function textBlock(className: string, { label, value }: PaperFact): string {
  return `<section class="${className}"><small>${asText(label)}</small><p>${asText(value)}</p></section>`;
}

function signatureBlock({ role, name, path }: Paper['signatures'][number]): string {
  return `<figure>
    <svg viewBox="0 0 ${SIGNATURE_BOX.width} ${SIGNATURE_BOX.height}"><path d="${asText(path)}"/></svg>
    <figcaption><bdi>${asText(name)}</bdi><br><small>${asText(role)}</small></figcaption>
  </figure>`;
}

/** An A4 page that needs nothing from the network. */
export function paperHtml(paper: Paper, stampDataUrl: string): string {
  const { language, companyName, title, number, warning, amount, facts, terms, signatures } = paper;

  return `<!doctype html>
<html lang="${language}" dir="${language === 'ar' ? 'rtl' : 'ltr'}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${asText(number)}</title>
  <style>${STYLE}</style>
</head>
<body>
  <header>
    <h1><bdi>${asText(companyName)}</bdi></h1>
    <div><h2>${asText(title)}</h2><bdi dir="ltr">${asText(number)}</bdi></div>
  </header>
  ${warning ? `<p class="warning">${asText(warning)}</p>` : ''}
  ${textBlock('amount', amount)}
  <table>${facts.map(factRow).join('')}</table>
  ${terms ? textBlock('terms', terms) : ''}
  <footer>
    ${signatures.map(signatureBlock).join('')}
    <img alt="${PAPER_LABELS.stamp[language]}" src="${asText(stampDataUrl)}">
  </footer>
</body>
</html>`;
}
