import { negateValue, type ExpressionGraph, type Value } from './expressionGraph';

export interface Complex {
  real: Value;
  imaginary: Value;
}

/** Returns [first + second, first − second]. */
function buildButterfly(
  graph: ExpressionGraph,
  first: Complex,
  second: Complex,
): [Complex, Complex] {
  return [
    {
      real: graph.add(first.real, second.real),
      imaginary: graph.add(first.imaginary, second.imaginary),
    },
    {
      real: graph.subtract(first.real, second.real),
      imaginary: graph.subtract(first.imaginary, second.imaginary),
    },
  ];
}

/** Multiplies by e^(−2πi·turns). */
function buildRotation(
  graph: ExpressionGraph,
  { real, imaginary }: Complex,
  turns: number,
): Complex {
  const cosine = Math.cos(2 * Math.PI * turns);
  const sine = Math.sin(2 * Math.PI * turns);
  // On a diagonal, factoring out the common magnitude saves two multiplications.
  const common = (8 * turns) % 2 === 1 ? Math.SQRT1_2 : 1;
  const combineParts = (first: Value, second: Value): Value =>
    graph.scale(
      graph.add(graph.scale(first, cosine / common), graph.scale(second, sine / common)),
      common,
    );
  return {
    real: combineParts(real, imaginary),
    imaginary: combineParts(imaginary, negateValue(real)),
  };
}

/** The DFT of `inputs` by split-radix decimation in time. */
export function buildTransform(graph: ExpressionGraph, inputs: Complex[]): Complex[] {
  const size = inputs.length;
  if (size === 1) return inputs;
  if (size === 2) return buildButterfly(graph, inputs[0], inputs[1]);
  const transformSubsequence = (stride: number, offset: number): Complex[] =>
    buildTransform(
      graph,
      inputs.filter((_, index) => index % stride === offset),
    );
  const even = transformSubsequence(2, 0);
  const odd1 = transformSubsequence(4, 1);
  const odd3 = transformSubsequence(4, 3);

  const quarter = size / 4;
  const outputs: Complex[] = [];
  for (let bin = 0; bin < quarter; bin++) {
    const rotated1 = buildRotation(graph, odd1[bin], bin / size);
    const rotated3 = buildRotation(graph, odd3[bin], (3 * bin) / size);
    const [sum, difference] = buildButterfly(graph, rotated1, rotated3);
    const rotatedDifference = buildRotation(graph, difference, 1 / 4);
    [outputs[bin], outputs[bin + 2 * quarter]] = buildButterfly(graph, even[bin], sum);
    [outputs[bin + quarter], outputs[bin + 3 * quarter]] = buildButterfly(
      graph,
      even[bin + quarter],
      rotatedDifference,
    );
  }
  return outputs;
}
