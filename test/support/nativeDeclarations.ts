// Reads the declarations of the native module from its TypeScript, Swift and Kotlin sources.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ swift, kotlin });

const MODULE_DIRECTORY = 'modules/audio-io';
const TYPESCRIPT_TYPES = {
  Int: 'number',
  Double: 'number',
  String: 'string',
  URL: 'string',
  Data: 'Uint8Array',
  ByteArray: 'Uint8Array',
};
const GRAMMARS = {
  swift: { extension: 'swift', stringKind: 'line_str_text', parameterKind: 'lambda_parameter' },
  kotlin: { extension: 'kt', stringKind: 'string_content', parameterKind: 'variable_declaration' },
};

function parseFiles(language, pathSuffix) {
  return readdirSync(MODULE_DIRECTORY, { recursive: true })
    .filter((path) => path.endsWith(pathSuffix))
    .map((path) => parse(language, readFileSync(join(MODULE_DIRECTORY, path), 'utf8')).root());
}

function findTexts(node, rule) {
  return node.findAll({ rule }).map((match) => match.text());
}

function findTypeScriptDeclaration(kind, name) {
  const [root] = parseFiles('TypeScript', 'types.ts');
  return root.find({ rule: { kind, has: { field: 'name', regex: `^${name}$` } } });
}

function findMethods(interfaceName) {
  const declaration = findTypeScriptDeclaration('interface_declaration', interfaceName);
  const members = declaration?.field('body').children() ?? [];
  return members.filter((member) => member.kind() === 'method_signature');
}

export function readTypeScriptModule(name) {
  const functions = findMethods(`${name}Module`).map((method) => ({
    name: method.field('name').text(),
    isAsync: method.field('return_type').text().includes('Promise<'),
    parameters: findTexts(method, { kind: 'required_parameter' }),
  }));
  return {
    name,
    events: findMethods(`${name}Events`).map((method) => method.field('name').text()),
    // Expo provides `addListener`.
    functions: functions.filter((declaration) => declaration.name !== 'addListener'),
  };
}

export function readTypeScriptUnion(name) {
  const declaration = findTypeScriptDeclaration('type_alias_declaration', name);
  return findTexts(declaration, { kind: 'string_fragment' });
}

export function readTypeScriptFields(name) {
  const declaration = findTypeScriptDeclaration('interface_declaration', name);
  return findTexts(declaration, {
    kind: 'property_identifier',
    inside: { kind: 'property_signature' },
  });
}

function readNativeFunction(language, call) {
  const { stringKind, parameterKind } = GRAMMARS[language];
  // Kotlin's grammar attaches a trailing lambda to an enclosing call.
  const lambda = (language === 'kotlin' ? call.parent() : call).find({
    rule: { kind: 'lambda_literal' },
  });
  const signature = lambda.children().find((child) => child.kind().startsWith('lambda_'));
  const parameters = (signature ? findTexts(signature, { kind: parameterKind }) : [])
    .map((text) => text.split(': '))
    .filter(([, type]) => type !== 'Promise')
    .map(([name, type]) => `${name}: ${TYPESCRIPT_TYPES[type]}`);
  const [name] = findTexts(call, { kind: stringKind });
  return { name, isAsync: call.text().startsWith('Async'), parameters };
}

export function readNativeModule(language, name) {
  const { extension, stringKind } = GRAMMARS[language];
  const [root] = parseFiles(language, `${name}Module.${extension}`);
  const findCalls = (regex) =>
    root.findAll({ rule: { kind: 'call_expression', has: { kind: 'simple_identifier', regex } } });
  const findArguments = (regex) =>
    findCalls(regex).flatMap((call) => findTexts(call, { kind: stringKind }));
  return {
    name: findArguments('^Name$')[0],
    events: findArguments('^Events$'),
    functions: findCalls('^(Async)?Function$').map((call) => readNativeFunction(language, call)),
  };
}

function findNativeNodes(language, rule) {
  const roots = parseFiles(language, `.${GRAMMARS[language].extension}`);
  return roots.flatMap((root) => root.findAll({ rule }));
}

/** The raw values of a Swift enum, or the constructor arguments of a Kotlin one. */
export function readNativeEnum(language, name) {
  const [declaration] = findNativeNodes(language, {
    kind: 'class_declaration',
    has: { kind: 'type_identifier', regex: `^${name}$` },
  });
  const kind = language === 'swift' ? 'simple_identifier' : 'string_content';
  return findTexts(declaration, { kind, inside: { kind: 'enum_entry', stopBy: 'end' } });
}

export function readNativeStrings(language) {
  const nodes = findNativeNodes(language, { kind: GRAMMARS[language].stringKind });
  return [...new Set(nodes.map((node) => node.text()))];
}
