import { Parser } from 'htmlparser2';

const withoutPrefix = name => name.slice(name.indexOf(':') + 1);

/**
 * Calls `onOpen(name, attributes)`, `onClose(name)` and `onText(text)` through a document. Names lose
 * their prefixes, as each program chooses its own.
 */
export const walkXml = (text, { onOpen, onClose, onText }) => {
  const handlers = {
    onopentag: (name, attributes) =>
      onOpen(
        withoutPrefix(name),
        Object.fromEntries(
          Object.entries(attributes).map(([key, value]) => [withoutPrefix(key), value])
        )
      ),
    onclosetag: name => onClose?.(withoutPrefix(name)),
    ontext: onText,
  };
  new Parser(handlers, { xmlMode: true }).end(text);
};

/** A small document as a tree of `{ name, attributes, children, text }`. */
export const parseXml = (text = '') => {
  const path = [{ children: [], text: '' }];
  walkXml(text, {
    onOpen: (name, attributes) => {
      const element = { name, attributes, children: [], text: '' };
      path.at(-1).children.push(element);
      path.push(element);
    },
    onClose: () => path.pop(),
    onText: part => {
      path.at(-1).text += part;
    },
  });
  return path[0];
};

/** The elements with any of these names at any depth, but not those within one that is found. */
export const findAll = (element, ...names) =>
  (element?.children ?? []).flatMap(child =>
    names.includes(child.name) ? child : findAll(child, ...names)
  );

export const findFirst = (element, name) => findAll(element, name)[0];
