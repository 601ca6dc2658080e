import { formatSubscript, formatSuperscript } from '@primed/domain';
// The strict decoder requires the semicolon, so "flow&times" is not read as "flow×".
import { decodeHTMLStrict } from 'entities/decode';

/** Converts `<br>`, `<sup>`, `<sub>` and entities to Unicode text. Every other tag stays as written. */
export function decodeInlineHtml(html: string): string {
  const text = html
    .replace(/ ?<br ?\/?>[ \n]?/gi, '\n')
    .replace(/<sup>(\[[^<]+\])<\/sup>/gi, '$1')
    .replace(/<sup>([^<]+)<\/sup>/gi, (_match, content: string) =>
      formatSuperscript(decodeHTMLStrict(content)),
    )
    .replace(/<sub>([^<]+)<\/sub>/gi, (_match, content: string) =>
      formatSubscript(decodeHTMLStrict(content)),
    );
  return decodeHTMLStrict(text);
}
