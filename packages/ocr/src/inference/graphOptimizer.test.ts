import { expect, it } from 'vitest';

import { optimizeGraph } from './graphOptimizer';
import { readModel } from './model';
import { loadNetwork } from './network';

process.env.ORT_DISABLE_TELEMETRY = '1';

const NORMALIZATION = { mean: 127.5, deviation: 127.5 };

/** A row of black H shapes on white. */
function createTestImage(width, height) {
  const data = Uint8Array.from({ length: width * height }, (_, index) => {
    const x = (index % width) % 24;
    const y = Math.abs(Math.floor(index / width) - height / 2);
    return y < 12 && x >= 6 && (x < 10 || x >= 20 || y < 2) ? 0 : 255;
  });
  return { data, width, height };
}

it.each([
  ['detector', 64],
  ['recognizer', 48],
])('removes nodes from the %s without changing its output', async (name, height) => {
  const image = createTestImage(192, height);
  const model = await readModel(name);
  const nodeCount = model.graph.node.length;
  const expected = await (await loadNetwork(model, NORMALIZATION, 1))(image);

  optimizeGraph(model.graph);
  const actual = await (await loadNetwork(model, NORMALIZATION, 1))(image);

  expect(model.graph.node.length).toBeLessThan(nodeCount - 100);
  expect(expected.data.some(probability => probability > 0.5)).toBe(true);
  expect(actual.data.every((value, index) => Math.abs(value - expected.data[index]) < 0.001)).toBe(
    true
  );
});
