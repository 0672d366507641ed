import path from "node:path";
import ts from "typescript";

const ROOT = path.resolve(__dirname, "../../..");
/** ESLint lets nothing else import Firebase. */
const FOLDERS = ["apps/functions/src", "apps/mobile/src/lib/firebase"];

/** Stands for a text that only running the code would tell. */
export const UNKNOWN = "?";

function ourProgram() {
  const options = {
    module: ts.ModuleKind.Preserve,
    lib: ["lib.es2022.d.ts"],
    strict: true,
    types: [],
  };
  const host = ts.createCompilerHost(options);
  // Libraries' types take long to load, and name none of our fields.
  host.resolveModuleNameLiterals = (names, from) =>
    names.map(({ text }) =>
      /^(\.|@hailstep\/)/.test(text)
        ? ts.resolveModuleName(text, from, options, host)
        : { resolvedModule: undefined },
    );
  const files = FOLDERS.flatMap((folder) =>
    ts.sys.readDirectory(path.join(ROOT, folder), [".ts"], ["**/test"]),
  );
  return ts.createProgram(files, options, host);
}

const program = ourProgram();
const checker = program.getTypeChecker();

function within(node, wanted, enters = () => true) {
  const found = [];
  ts.forEachChild(node, function visit(child) {
    if (wanted(child)) found.push(child);
    if (enters(child)) ts.forEachChild(child, visit);
  });
  return found;
}

/** Every call in the code that may use Firestore, outermost first. */
export const allCalls = program
  .getRootFileNames()
  .flatMap((name) => within(program.getSourceFile(name), ts.isCallExpression));

export const fileOf = (node) =>
  path.relative(ROOT, node.getSourceFile().fileName);

export const methodOf = ({ expression }) =>
  ts.isPropertyAccessExpression(expression) ? expression.name.text : undefined;

/** The name of the function of the app's Firestore SDK that a call is to. */
export function sdkFunctionOf({ expression }) {
  const [named] = checker.getSymbolAtLocation(expression)?.declarations ?? [];
  if (!named || !ts.isImportSpecifier(named)) return undefined;
  const { moduleSpecifier } = named.parent.parent.parent;
  const isSdk = moduleSpecifier.text.startsWith("firebase/firestore");
  return isSdk ? (named.propertyName ?? named.name).text : undefined;
}

function declarationOf(node) {
  const symbol = checker.getSymbolAtLocation(node);
  const isAlias = symbol && symbol.flags & ts.SymbolFlags.Alias;
  return (isAlias ? checker.getAliasedSymbol(symbol) : symbol)
    ?.valueDeclaration;
}

function ownFunctionOf(call) {
  const declared = declarationOf(call.expression);
  const callee = declared?.initializer ?? declared;
  return callee?.body ? callee : undefined;
}

function argumentsFor(parameter, stack) {
  const owner = parameter.parent;
  const index = owner.parameters.indexOf(parameter);
  const isMapped =
    ts.isCallExpression(owner.parent) &&
    /^(map|flatMap)$/.test(methodOf(owner.parent));
  if (isMapped && index === 0)
    return originsOf(owner.parent.expression.expression, stack);

  const depth = stack.findIndex((call) => ownFunctionOf(call) === owner);
  const callers =
    depth >= 0
      ? [stack[depth]]
      : allCalls.filter((call) => ownFunctionOf(call) === owner);
  const outer = depth >= 0 ? stack.slice(depth + 1) : [];
  return callers.flatMap((call) =>
    call.arguments[index] ? originsOf(call.arguments[index], outer) : [],
  );
}

/**
 * The expressions whose value this one may have, followed through constants,
 * conditions, parameters and our own functions. `stack` is the calls entered.
 */
export function originsOf(node, stack = []) {
  const through = (nodes, calls = stack) =>
    nodes.flatMap((next) => originsOf(next, calls));
  if (
    ts.isParenthesizedExpression(node) ||
    ts.isAsExpression(node) ||
    ts.isSpreadElement(node)
  ) {
    return through([node.expression]);
  }
  if (ts.isConditionalExpression(node))
    return through([node.whenTrue, node.whenFalse]);
  if (ts.isArrayLiteralExpression(node)) return through(node.elements);

  const declared = ts.isIdentifier(node) && declarationOf(node);
  if (declared?.initializer && declared.parent.flags & ts.NodeFlags.Const) {
    return through([declared.initializer]);
  }
  if (declared && ts.isParameter(declared)) {
    const given = argumentsFor(declared, stack);
    if (given.length > 0) return given;
  }

  const body = ts.isCallExpression(node) && ownFunctionOf(node)?.body;
  if (!body || stack.includes(node)) return [{ node, stack }];
  const returned = ts.isBlock(body)
    ? within(body, ts.isReturnStatement, (n) => !ts.isFunctionLike(n)).flatMap(
        (n) => n.expression ?? [],
      )
    : [body];
  return through(returned, [node, ...stack]);
}

function literalsOf(node) {
  const type = checker.getTypeAtLocation(node);
  const bound = checker.getBaseConstraintOfType(type) ?? type;
  return (bound.isUnion() ? bound.types : [bound]).map((one) =>
    one.isStringLiteral() ? one.value : UNKNOWN,
  );
}

/** The texts that an expression may be, by where it comes from or by its type. */
export function textsOf(expression, stack) {
  const texts = originsOf(expression, stack).flatMap(({ node }) =>
    /documentId\(\)$/.test(node.getText()) ? "__name__" : literalsOf(node),
  );
  const typed = literalsOf(expression);
  const isTypeSurer = texts.includes(UNKNOWN) && !typed.includes(UNKNOWN);
  return [...new Set(isTypeSurer ? typed : texts)];
}
