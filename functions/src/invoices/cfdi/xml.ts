import { DOMImplementation, DOMParser, XMLSerializer } from '@xmldom/xmldom';

/** An undefined value omits the attribute. */
type Attributes = Record<string, string | undefined>;

const ELEMENT_NODE = 1;

export function setAttributes(element: Element, attributes: Attributes): Element {
  for (const [name, value] of Object.entries(attributes))
    if (value !== undefined) element.setAttribute(name, value);
  return element;
}

export function createRootElement(namespace: string, qualifiedName: string): Element {
  return new DOMImplementation().createDocument(namespace, qualifiedName, null).documentElement;
}

/** The child takes the namespace and prefix of `parent`. */
export function appendElement(parent: Element, localName: string, attributes: Attributes = {}) {
  const qualifiedName = parent.prefix ? `${parent.prefix}:${localName}` : localName;
  const element = parent.ownerDocument.createElementNS(parent.namespaceURI, qualifiedName);
  return parent.appendChild(setAttributes(element, attributes));
}

export const getChildElements = (parent: Element) =>
  Array.from(parent.childNodes).filter((node): node is Element => node.nodeType === ELEMENT_NODE);

/** Returns the elements at a path of local names, such as `Conceptos/Concepto`. */
export function findElements(parent: Element, path: string): Element[] {
  return path
    .split('/')
    .reduce(
      (elements, localName) =>
        elements.flatMap(getChildElements).filter((child) => child.localName === localName),
      [parent],
    );
}

/** Returns an empty string for a missing element or attribute. */
export const getAttribute = (element: Element | undefined, name: string) =>
  element?.getAttribute(name) ?? '';

/** Returns the trimmed text of the first element at `path`, or an empty string. */
export const getText = (parent: Element, path: string) =>
  findElements(parent, path)[0]?.textContent?.trim() ?? '';

export const serializeXml = (root: Element) =>
  `<?xml version="1.0" encoding="UTF-8"?>${new XMLSerializer().serializeToString(root)}`;

/** Returns the root element. Throws on malformed XML. */
export function parseXml(xml: string): Element {
  const errorHandler = (_level: string, message: string) => {
    throw new Error(`Malformed XML: ${message}`);
  };
  const root = new DOMParser({ errorHandler }).parseFromString(xml, 'text/xml').documentElement;
  if (!root) throw new Error('Malformed XML: no root element');
  return root;
}
