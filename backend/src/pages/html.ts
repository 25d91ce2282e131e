import { escape } from 'html-escaper';

export interface Html {
  markup: string;
}

type Part = Html | string | number | false | undefined | readonly Part[];

function render(part: Part): string {
  if (part === false || part === undefined) return '';
  if (typeof part !== 'object') return escape(String(part));
  return 'markup' in part ? part.markup : part.map(render).join('');
}

/** A template whose values stay text, unless they came from another such template. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Html {
  return { markup: String.raw({ raw: strings }, ...parts.map(render)) };
}
