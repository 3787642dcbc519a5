import { SaxesParser } from 'saxes';

import { readText } from './readInput';

export interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  text: string;
}

export function findChildren(element: XmlElement | undefined, name: string): XmlElement[] {
  return element?.children.filter((child) => child.name === name) ?? [];
}

/** Streams a document, and yields each element called elementName as a small tree. */
export async function* readXmlElements(
  location: string,
  elementName: string,
): AsyncGenerator<XmlElement> {
  const parser = new SaxesParser();
  const openElements: XmlElement[] = [];
  const closedElements: XmlElement[] = [];

  // JMdict declares its codes as entities. Their names are stable, and their descriptions are not.
  parser.on('doctype', (doctype) => {
    for (const [, name = ''] of doctype.matchAll(/<!ENTITY\s+(\S+)/g)) parser.ENTITIES[name] = name;
  });
  parser.on('opentag', ({ name, attributes }) => {
    if (openElements.length === 0 && name !== elementName) return;
    const element = { name, attributes, children: [], text: '' };
    openElements.at(-1)?.children.push(element);
    openElements.push(element);
  });
  parser.on('text', (text) => {
    const element = openElements.at(-1);
    if (element) element.text += text;
  });
  parser.on('closetag', () => {
    const element = openElements.pop();
    if (element && openElements.length === 0) closedElements.push(element);
  });

  for await (const text of readText(location)) {
    // KRDict's published files contain control characters that XML forbids.
    parser.write(text.replace(/[^\P{Cc}\t\n\r]/gu, ''));
    yield* closedElements.splice(0);
  }
  parser.close();
}
