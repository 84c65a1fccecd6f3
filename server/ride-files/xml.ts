import { SaxesParser } from 'saxes';

const MAX_DEPTH = 50;
/** A stray character in a name shouldn't cost the ride, but past this many faults the rest is noise. */
const MAX_FAULTS = 100;
const CHUNK_CHARS = 16_384;

/** Names are in lower case and without their namespace prefix, since tools differ in both. */
interface XmlElement {
  name: string;
  parent: string;
  attributes: Record<string, string | undefined>;
}

interface XmlVisitor {
  /** Ends the walk early, to bound memory. */
  isFull(): boolean;
  open(element: XmlElement): void;
  close(element: XmlElement, text: string): void;
}

/** Visits every element that can be read. False when the document is cut off or damaged. */
export function walkXml(xml: string, visitor: XmlVisitor): boolean {
  const parser = new SaxesParser({ xmlns: false, position: false });
  const path: XmlElement[] = [];
  let text = '';
  let faults = 0;

  parser.on('error', () => faults++);
  parser.on('text', (more) => (text += more));
  parser.on('cdata', (more) => (text += more));
  parser.on('opentag', ({ name, attributes }) => {
    const localName = name.slice(name.indexOf(':') + 1).toLowerCase();
    const element = { name: localName, parent: path.at(-1)?.name ?? '', attributes };
    path.push(element);
    text = '';
    visitor.open(element);
  });
  parser.on('closetag', () => {
    const element = path.pop();
    if (element) visitor.close(element, text.trim());
    text = '';
  });

  for (let at = 0; at < xml.length; at += CHUNK_CHARS) {
    if (faults > MAX_FAULTS || path.length > MAX_DEPTH || visitor.isFull()) return false;
    parser.write(xml.slice(at, at + CHUNK_CHARS));
  }
  return path.length === 0;
}
