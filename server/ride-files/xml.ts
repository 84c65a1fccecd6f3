import { setImmediate as letOthersRun } from 'node:timers/promises';

import { SaxesParser } from 'saxes';

import type { Refusal } from '@/domain/ride/refusal';

import type { Activity } from './activity';
import type { Pieces } from './pieces';
import { FILE_LIMITS, REFUSALS } from './refusals';

const MAX_DEPTH = 50;
/** A stray character in a name shouldn't cost the ride, but past this many faults the rest is noise. */
const MAX_FAULTS = 100;
const CHUNK_BYTES = 2 ** 14;
/** The parser holds whatever lies between two tags, at up to 50 bytes a character. This allows it 256 KB. */
const MAX_CHUNKS_WITHOUT_TAG = 16;
/** Longer text is no name or number, and reads as empty. */
const MAX_TEXT_CHARS = 2000;

/** Names are in lower case and without their namespace prefix, since tools differ in both. */
interface XmlElement {
  name: string;
  parent: string;
}

interface XmlReader {
  /** Filled by `open` and `close`, which add points only to the last. */
  activities: Activity[];
  open(element: XmlElement, attributes: Record<string, string | undefined>): void;
  close(element: XmlElement, text: string): void;
}

async function* textOf(file: Pieces): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  for await (const piece of file) {
    for (let at = 0; at < piece.length; at += CHUNK_BYTES) {
      yield decoder.decode(piece.subarray(at, at + CHUNK_BYTES), { stream: true });
    }
  }
}

/** Visits every element that can be read. A document that is cut off or damaged gives what came before. */
export async function readXml(file: Pieces, reader: XmlReader): Promise<Activity[] | Refusal> {
  const { activities } = reader;
  const parser = new SaxesParser({ xmlns: false, position: false });
  const path: XmlElement[] = [];
  let text = '';
  let faults = 0;
  let chunksWithoutTag = 0;

  function addText(more: string): void {
    if (text.length <= MAX_TEXT_CHARS) text += more;
  }
  parser.on('error', () => faults++);
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('opentag', ({ name, attributes }) => {
    const element = {
      name: name.slice(name.indexOf(':') + 1).toLowerCase(),
      parent: path.at(-1)?.name ?? '',
    };
    path.push(element);
    text = '';
    chunksWithoutTag = 0;
    reader.open(element, attributes);
  });
  parser.on('closetag', () => {
    const element = path.pop();
    if (element) reader.close(element, text.length > MAX_TEXT_CHARS ? '' : text.trim());
    text = '';
  });

  let points = 0;
  for await (const chunk of textOf(file)) {
    if (faults > MAX_FAULTS || path.length > MAX_DEPTH || chunksWithoutTag++ > MAX_CHUNKS_WITHOUT_TAG) break;
    // Strava's TCX files begin with spaces.
    parser.write(path.length === 0 ? chunk.trimStart() : chunk);
    if (activities.length > FILE_LIMITS.activities) return REFUSALS.tooManyActivities;
    points = activities.reduce((sum, { track }) => sum + track.length, 0);
    if (points > FILE_LIMITS.points) return REFUSALS.tooManyPoints;
    await letOthersRun();
  }
  return path.length > 0 && points === 0 ? REFUSALS.damaged : activities;
}
