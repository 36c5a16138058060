/** Joins the ways of a route relation at shared nodes. Their order and direction in the relation are only hints. */
import { sortBy } from 'es-toolkit';

interface MemberWay {
  nodeIds: readonly number[];
  /** True if only one direction of the route uses the way. */
  isOneDirectional: boolean;
}

/** The part of a way between two junctions. */
interface Edge extends MemberWay {
  /** Follows the member order. A reversed edge keeps it. */
  index: number;
  startId: number;
  endId: number;
}

function reverseEdge(edge: Edge): Edge {
  return { ...edge, nodeIds: edge.nodeIds.toReversed(), startId: edge.endId, endId: edge.startId };
}

function reversePath(path: readonly Edge[]): Edge[] {
  return path.map(reverseEdge).reverse();
}

/** Splits each way where another one ends. The arcs of a closed way, such as a roundabout, are one-directional. */
function splitIntoEdges(ways: readonly MemberWay[]): Edge[] {
  const junctionIds = new Set(ways.flatMap(({ nodeIds }) => [nodeIds[0], nodeIds.at(-1)]));
  const edges: Edge[] = [];
  for (const way of ways) {
    const isOneDirectional = way.isOneDirectional || way.nodeIds[0] === way.nodeIds.at(-1);
    let nodeIds: number[] = [];
    for (const nodeId of way.nodeIds) {
      const startId = nodeIds[0];
      nodeIds.push(nodeId);
      if (startId === undefined || !junctionIds.has(nodeId)) continue;
      edges.push({ index: edges.length, nodeIds, startId, endId: nodeId, isOneDirectional });
      nodeIds = [nodeId];
    }
  }
  return edges;
}

/** Follows edges from a seed in both directions. No edge is used twice. */
function createPathTracer(edges: readonly Edge[]) {
  const outgoingEdges = new Map<number, Edge[]>();
  for (const edge of [...edges, ...edges.map(reverseEdge)]) {
    outgoingEdges.set(edge.startId, [...(outgoingEdges.get(edge.startId) ?? []), edge]);
  }
  const usedIndexes = new Set<number>();

  function listNextEdges({ index, endId }: Edge): Edge[] {
    return outgoingEdges.get(endId)?.filter((next) => next.index !== index && !usedIndexes.has(next.index)) ?? [];
  }

  /** At a junction it avoids the opposite carriageway, then a dead end, and otherwise keeps to the member order. */
  function selectNextEdge(edge: Edge): Edge | undefined {
    return sortBy(listNextEdges(edge), [
      (next) => Number(next.isOneDirectional),
      (next) => Number(listNextEdges(next).length === 0),
      (next) => Math.abs(next.index - edge.index),
    ])[0];
  }

  function traceContinuation(seed: Edge): Edge[] {
    const path: Edge[] = [];
    for (let edge = selectNextEdge(seed); edge; edge = selectNextEdge(edge)) {
      usedIndexes.add(edge.index);
      path.push(edge);
    }
    return path;
  }

  /** Returns an empty path if `seed` is part of an earlier one. */
  return function tracePath(seed: Edge): Edge[] {
    if (usedIndexes.has(seed.index)) return [];
    usedIndexes.add(seed.index);
    const forwardPath = traceContinuation(seed);
    return [...reversePath(traceContinuation(reverseEdge(seed))), seed, ...forwardPath];
  };
}

function orientByMemberOrder(path: Edge[]): Edge[] {
  const descendingStepCount = path.filter((edge, position) => edge.index < (path[position - 1]?.index ?? -1)).length;
  return descendingStepCount > (path.length - 1) / 2 ? reversePath(path) : path;
}

/** Returns continuous lines of node ids. Ways that share no node are never connected. */
export function joinWays(ways: readonly MemberWay[]): number[][] {
  const edges = splitIntoEdges(ways);
  const tracePath = createPathTracer(edges);
  const visitedIds = new Set<number | undefined>();
  const lines: number[][] = [];
  for (const seed of sortBy(edges, [(edge) => Number(edge.isOneDirectional)])) {
    const path = orientByMemberOrder(tracePath(seed));
    const line = path.flatMap(({ nodeIds }, position) => nodeIds.slice(position === 0 ? 0 : 1));
    const isOppositeCarriageway =
      path.every((edge) => edge.isOneDirectional) && visitedIds.has(line[0]) && visitedIds.has(line.at(-1));
    if (line.length === 0 || isOppositeCarriageway) continue;
    for (const nodeId of line) visitedIds.add(nodeId);
    lines.push(line);
  }
  return lines;
}
