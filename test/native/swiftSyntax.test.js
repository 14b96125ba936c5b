import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { REPOSITORY_ROOT } from './support/expoCli';

const SWIFT_DIRECTORIES = ['modules', 'plugins', 'targets'];

registerDynamicLanguage({ swift });

/** The parser wraps unexpected text in an ERROR node, and inserts an empty node for a missing token. */
function findErrorNodes(node) {
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(findErrorNodes);
}

function listSyntaxErrors(source) {
  return findErrorNodes(parse('swift', source).root()).map((node) => ({
    lineNumber: node.range().start.line + 1,
    kind: node.kind(),
  }));
}

function listSwiftPaths(directory) {
  return readdirSync(path.join(REPOSITORY_ROOT, directory), { recursive: true })
    .filter((fileName) => fileName.endsWith('.swift'))
    .map((fileName) => path.join(directory, fileName));
}

test.each([
  ['an unclosed brace', 'struct Entry {\n  let count = 1\n'],
  ['an extra brace', 'struct Entry {}\n}'],
  ['an unclosed parenthesis', 'let count = max(1, 2'],
  ['an unterminated string', 'let title = "Today'],
  ['a missing operand', 'func getCount() -> Int { let count = }'],
])('the syntax check reports %s', (_, source) => {
  expect(listSyntaxErrors(source)).not.toEqual([]);
});

test.each(SWIFT_DIRECTORIES.flatMap(listSwiftPaths))('%s has no syntax error', (filePath) => {
  const source = readFileSync(path.join(REPOSITORY_ROOT, filePath), 'utf8');

  expect(listSyntaxErrors(source)).toEqual([]);
});
