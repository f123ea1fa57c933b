const fs = require('node:fs');
const path = require('node:path');
const {XMLParser, XMLValidator} = require('fast-xml-parser');

const PROJECT_ROOT = path.join(__dirname, '../..');

/** `filePath` is relative to the project root, here and below. */
function readProjectFile(filePath) {
  return fs.readFileSync(path.join(PROJECT_ROOT, filePath), 'utf8');
}

function parseXml(filePath, options) {
  const text = readProjectFile(filePath);
  const result = XMLValidator.validate(text);
  if (result !== true) {
    throw new Error(`${filePath}:${result.err.line}: ${result.err.msg}`);
  }
  return new XMLParser({
    ignoreDeclaration: true,
    parseTagValue: false,
    ...options,
  }).parse(text);
}

/** Every element is an array; attributes are properties such as `android:name`. */
function readXml(filePath) {
  return parseXml(filePath, {
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
}

function convertPlistNode(node) {
  const [[tag, children]] = Object.entries(node);
  switch (tag) {
    case 'dict':
      return Object.fromEntries(
        children.flatMap((child, index) =>
          index % 2 === 0
            ? [[child.key[0]['#text'], convertPlistNode(children[index + 1])]]
            : [],
        ),
      );
    case 'array':
      return children.map(convertPlistNode);
    case 'true':
    case 'false':
      return tag === 'true';
    default:
      return children[0]?.['#text'] ?? '';
  }
}

function readPlist(filePath) {
  const [{plist}] = parseXml(filePath, {preserveOrder: true});
  return convertPlistNode(plist[0]);
}

module.exports = {PROJECT_ROOT, readPlist, readProjectFile, readXml};
