import path from 'node:path';
import { parseSync, traverse } from '@babel/core';

// Finds Firestore queries in source code, so that a query that no test runs is checked too. An
// expression evaluates to its "alternatives": one list of clauses for each form that it can take.

const NO_CLAUSES = [[]];
const UNKNOWN = [[{ kind: 'unknown' }]];
const CLAUSE_NAMES = ['collection', 'where', 'orderBy'];
const NEUTRAL_NAMES = ['limit', 'select', 'startAfter'];

function combineAlternatives(...alternativeLists) {
  return alternativeLists.reduce(
    (prefixes, suffixes) =>
      prefixes.flatMap((prefix) => suffixes.map((end) => [...prefix, ...end])),
    NO_CLAUSES,
  );
}

function getCalleeName({ node: { callee } }) {
  return callee.name ?? callee.property?.name;
}

function createClause(call) {
  const kind = getCalleeName(call);
  const args = call.get('arguments');
  if (kind === 'collection') return { kind, name: args.at(-1).evaluate().value };
  const isDocumentId = args[0].isCallExpression() && getCalleeName(args[0]) === 'documentId';
  const field = isDocumentId ? '__name__' : args[0].evaluate().value;
  return { kind, field, option: args[1]?.evaluate().value };
}

function parseSources(sourcesByPath) {
  const programsByPath = new Map();
  const calls = [];
  for (const [filePath, source] of Object.entries(sourcesByPath)) {
    const ast = parseSync(source, { configFile: false, parserOpts: { sourceFilename: filePath } });
    traverse(ast, {
      Program: (program) => void programsByPath.set(filePath, program),
      CallExpression: (call) => void calls.push(call),
    });
  }
  return { programsByPath, calls };
}

function createEvaluator({ programsByPath, calls }) {
  function findFunction(call) {
    const { name, loc } = call.node.callee;
    const definition = name && call.scope.getBinding(name)?.path;
    if (!definition?.isImportSpecifier()) return definition?.isFunction() ? definition : null;
    const importPath = path.join(path.dirname(loc.filename), definition.parent.source.value);
    const program = programsByPath.get(importPath) ?? programsByPath.get(`${importPath}.js`);
    return program?.scope.getBinding(definition.node.imported.name)?.path ?? null;
  }

  function evaluateAll(expressions) {
    return combineAlternatives(...expressions.map(evaluateExpression));
  }

  function evaluateParameter(parameter) {
    if (!parameter.isIdentifier() && !parameter.isRestElement()) return UNKNOWN;
    const callers = calls.filter((call) => findFunction(call)?.node === parameter.parent);
    if (callers.length === 0) return UNKNOWN;
    const endIndex = parameter.isRestElement() ? undefined : parameter.key + 1;
    return callers.flatMap((call) =>
      evaluateAll(call.get('arguments').slice(parameter.key, endIndex)),
    );
  }

  function evaluateVariable(binding) {
    if (!binding?.constant) return UNKNOWN;
    if (binding.kind === 'param') return evaluateParameter(binding.path);
    if (!binding.path.isVariableDeclarator() || !binding.path.node.id.name) return UNKNOWN;
    const optionalPushes = binding.referencePaths
      .filter(({ parent }) => parent.property?.name === 'push')
      .map(({ parentPath }) => [[], ...evaluateAll(parentPath.parentPath.get('arguments'))]);
    return combineAlternatives(evaluateExpression(binding.path.get('init')), ...optionalPushes);
  }

  function evaluateCall(call) {
    const name = getCalleeName(call);
    const isMethod = call.get('callee').isMemberExpression();
    const evaluateReceiver = () =>
      isMethod && name !== 'collection'
        ? evaluateExpression(call.get('callee.object'))
        : NO_CLAUSES;

    if (name === 'query') return evaluateAll(call.get('arguments'));
    if (NEUTRAL_NAMES.includes(name) || name === 'filter') return evaluateReceiver();
    if (CLAUSE_NAMES.includes(name)) {
      return combineAlternatives(evaluateReceiver(), [[createClause(call)]]);
    }
    const lastStatement = findFunction(call)?.get('body.body').at?.(-1);
    if (!lastStatement?.isReturnStatement()) return UNKNOWN;
    return evaluateExpression(lastStatement.get('argument'));
  }

  function evaluateExpression(expression) {
    if (expression.isCallExpression()) return evaluateCall(expression);
    if (expression.isSpreadElement()) return evaluateExpression(expression.get('argument'));
    if (expression.isArrayExpression()) return evaluateAll(expression.get('elements'));
    if (expression.isIdentifier()) {
      return evaluateVariable(expression.scope.getBinding(expression.node.name));
    }
    if (expression.isLogicalExpression({ operator: '&&' })) {
      return [[], ...evaluateExpression(expression.get('right'))];
    }
    if (expression.isConditionalExpression()) {
      return ['consequent', 'alternate'].flatMap((key) => evaluateExpression(expression.get(key)));
    }
    return UNKNOWN;
  }

  return evaluateExpression;
}

function isClauseMethodCall(expression) {
  const name = expression?.node.callee?.property?.name;
  return name === 'where' || name === 'orderBy';
}

/** A query is a `query(...)` call of the client SDK, or the end of a chain of the Admin SDK. */
function isQuery(call) {
  if (call.node.callee.name === 'query') return true;
  const isChained = call.key === 'object' && isClauseMethodCall(call.parentPath.parentPath);
  return isClauseMethodCall(call) && !isChained;
}

/**
 * Returns `{ location, clauses }` for each form of each query in `sourcesByPath`. A part that
 * cannot be traced becomes a clause of kind "unknown", or has an undefined `name` or `field`.
 */
export function extractQueries(sourcesByPath) {
  const parsedSources = parseSources(sourcesByPath);
  const evaluateExpression = createEvaluator(parsedSources);
  return parsedSources.calls.filter(isQuery).flatMap((call) => {
    const location = `${call.node.loc.filename}:${call.node.loc.start.line}`;
    return evaluateExpression(call).map((clauses) => ({ location, clauses }));
  });
}
