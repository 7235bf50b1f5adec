"""Shortest paths between junctions."""

import threading
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra

from rawan.geo.projection import FloatArray, IndexArray

# Successive searches stop at these multiples of the estimated cost.
LIMIT_FACTORS = (1, 1.5, np.inf)


@dataclass(frozen=True)
class Terminals:
    """The junctions at which a path may start or end, and the extra cost of each."""

    junctions: IndexArray
    costs: FloatArray


@dataclass(frozen=True)
class GraphPath:
    cost: float
    source_index: int
    target_index: int
    arcs: IndexArray


def select_min_cost_indexes(keys: IndexArray, costs: FloatArray) -> IndexArray:
    """Return the index of the minimum-cost entry for each distinct key, in key order."""
    order = np.argsort(costs)
    return order[np.unique(keys[order], return_index=True)[1]]


class JunctionGraph:
    """A directed graph. `arcs` has one `[tail, head]` row per arc; parallel arcs are allowed."""

    def __init__(self, arcs: IndexArray, costs: FloatArray, junction_count: int) -> None:
        self._junction_count = junction_count
        tails, heads = arcs.T
        keys = tails * junction_count + heads
        # A sparse matrix would sum the costs of parallel arcs.
        self._arcs = select_min_cost_indexes(keys, costs)
        self._keys = keys[self._arcs]

        # `dijkstra` takes no start costs, so the matrix has one more row: a virtual junction with
        # an arc to each source. Each search rewrites that row in place, under the lock.
        self._lock = threading.Lock()
        self._costs = np.pad(costs[self._arcs], (0, junction_count))
        self._heads = np.pad(heads[self._arcs], (0, junction_count)).astype(np.int32)
        row_offsets = np.searchsorted(tails[self._arcs], np.arange(junction_count + 2))
        self._row_offsets = row_offsets.astype(np.int32)

    def find_path(
        self, sources: Terminals, targets: Terminals, estimated_cost: float
    ) -> GraphPath | None:
        """Return the minimum-cost path from any source to any target, or None if there is none.

        `estimated_cost` bounds the first search. It affects the running time, not the result.
        """
        for factor in LIMIT_FACTORS:
            limit = sources.costs.min() + factor * estimated_cost
            costs, predecessors = self._search_from_sources(sources, limit)
            total_costs = costs[targets.junctions] + targets.costs
            # A target that the search did not reach costs more than this bound.
            if total_costs.min() < limit + targets.costs.min():
                break
        else:
            return None

        target_index = int(total_costs.argmin())
        junctions = [int(targets.junctions[target_index])]
        while (predecessor := predecessors.item(junctions[-1])) != self._junction_count:
            junctions.append(predecessor)
        path = np.array(junctions[::-1])
        keys = path[:-1] * self._junction_count + path[1:]
        source_costs = np.where(sources.junctions == path[0], sources.costs, np.inf)
        return GraphPath(
            cost=float(total_costs[target_index]),
            source_index=int(source_costs.argmin()),
            target_index=target_index,
            arcs=self._arcs[np.searchsorted(self._keys, keys)],
        )

    def _search_from_sources(
        self, sources: Terminals, limit: float
    ) -> tuple[FloatArray, NDArray[np.int32]]:
        """Return the cost and the predecessor of each junction that costs at most `limit`."""
        indexes = select_min_cost_indexes(sources.junctions, sources.costs)
        start, end = len(self._arcs), len(self._arcs) + len(indexes)
        size = self._junction_count + 1
        with self._lock:
            self._costs[start:end] = sources.costs[indexes]
            self._heads[start:end] = sources.junctions[indexes]
            self._row_offsets[-1] = end
            matrix = csr_array(
                (self._costs[:end], self._heads[:end], self._row_offsets), shape=(size, size)
            )
            (costs,), (predecessors,) = dijkstra(
                matrix, indices=[self._junction_count], limit=limit, return_predecessors=True
            )
        return costs, predecessors
