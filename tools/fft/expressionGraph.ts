/** `sign` times the variable `name`. A sign of 0 is the constant zero. Negation costs no operation. */
export interface Value {
  name: string;
  sign: number;
}

export const ZERO: Value = { name: '0', sign: 0 };

export function createValue(name: string): Value {
  return { name, sign: 1 };
}

export function negateValue({ name, sign }: Value): Value {
  return { name, sign: -sign };
}

export function formatValue({ name, sign }: Value): string {
  return sign < 0 ? `-${name}` : name;
}

interface Operation {
  name: string;
  expression: string;
  operands: string[];
}

/** Builds straight-line arithmetic without trivial, repeated or unused operations. */
export class ExpressionGraph {
  private readonly operations = new Map<string, Operation>();

  add(first: Value, second: Value): Value {
    if (first.sign === 0) return second;
    if (second.sign === 0) return first;
    // A fixed operand order makes a + b and b + a the same operation.
    const [left, right] = first.name < second.name ? [first, second] : [second, first];
    const operator = left.sign === right.sign ? '+' : '-';
    return { name: this.defineOperation(left.name, operator, right.name), sign: left.sign };
  }

  subtract(first: Value, second: Value): Value {
    return this.add(first, negateValue(second));
  }

  scale(value: Value, factor: number): Value {
    // Rounding makes cos(x) and sin(π/2 − x) the same constant.
    const magnitude = Number(Math.abs(factor).toFixed(12));
    if (value.sign === 0 || magnitude === 0) return ZERO;
    const name =
      magnitude === 1 ? value.name : this.defineOperation(value.name, '*', String(magnitude));
    return { name, sign: value.sign * Math.sign(factor) };
  }

  /** The declarations that `outputs` depend on, in the order of their creation. */
  listStatements(outputs: Value[]): string[] {
    const usedNames = new Set(outputs.map((output) => output.name));
    const statements: string[] = [];
    for (const { name, expression, operands } of [...this.operations.values()].reverse()) {
      if (!usedNames.has(name)) continue;
      for (const operand of operands) usedNames.add(operand);
      statements.unshift(`const ${name} = ${expression};`);
    }
    return statements;
  }

  private defineOperation(left: string, operator: string, right: string): string {
    const expression = `${left} ${operator} ${right}`;
    const operation = this.operations.get(expression) ?? {
      name: `t${this.operations.size}`,
      expression,
      operands: [left, right],
    };
    this.operations.set(expression, operation);
    return operation.name;
  }
}
