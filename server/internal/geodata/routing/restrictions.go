package routing

import "slices"

// forbiddenPaths holds, by first edge, the sequences of original edges that no route may contain.
type forbiddenPaths map[edgeID][][]edgeID

func (f forbiddenPaths) add(prefix []edgeID, last edgeID) {
	f[prefix[0]] = append(f[prefix[0]], append(slices.Clone(prefix), last))
}

func (f forbiddenPaths) containsSuffixOf(history []edgeID) bool {
	for start, edge := range history {
		for _, path := range f[edge] {
			if slices.Equal(path, history[start:]) {
				return true
			}
		}
	}
	return false
}

// trimHistory returns the longest suffix of history that starts a forbidden path, or else its last edge.
func (f forbiddenPaths) trimHistory(history []edgeID) []edgeID {
	for start, edge := range history {
		suffix := history[start:]
		for _, path := range f[edge] {
			if len(path) > len(suffix) && slices.Equal(path[:len(suffix)], suffix) {
				return suffix
			}
		}
	}
	return history[len(history)-1:]
}

// findForbiddenPaths skips a restriction whose members are absent or do not connect.
func (b *builder) findForbiddenPaths(restrictions []Restriction) forbiddenPaths {
	edgesByWayID := map[int64][]edgeID{}
	for edge := range b.graph.countOriginalEdges() {
		if b.graph.isOpen(edge) {
			edgesByWayID[b.getWayID(edge)] = append(edgesByWayID[b.getWayID(edge)], edge)
		}
	}
	forbidden := forbiddenPaths{}
	for _, restriction := range restrictions {
		for _, from := range edgesByWayID[restriction.FromWayID] {
			manoeuvres := b.findManoeuvres(restriction, []edgeID{from})
			if restriction.IsMandatory {
				b.forbidDeviations(forbidden, manoeuvres)
				continue
			}
			for _, path := range manoeuvres {
				forbidden.add(path[:len(path)-1], path[len(path)-1])
			}
		}
	}
	return forbidden
}

func (b *builder) getWayID(edge edgeID) int64 {
	return b.ways[b.graph.getSegment(edge).WayIndex].ID
}

// findManoeuvres returns the continuations of path that pass all via members of restriction and enter its to way.
func (b *builder) findManoeuvres(restriction Restriction, path []edgeID) [][]edgeID {
	last := path[len(path)-1]
	hasPassedVia := b.hasPassedVia(restriction, path)
	isUTurn := len(restriction.ViaWayIDs) == 0 && restriction.FromWayID == restriction.ToWayID

	var manoeuvres [][]edgeID
	for _, next := range b.heads[last].edges {
		wayID, isReversal := b.getWayID(next), next == getReverseEdge(last)
		switch {
		case !b.graph.isOpen(next):
		case hasPassedVia && wayID == restriction.ToWayID && isReversal == isUTurn:
			manoeuvres = append(manoeuvres, append(slices.Clone(path), next))
		case slices.Contains(restriction.ViaWayIDs, wayID) && !isReversal && !slices.Contains(path, next):
			manoeuvres = append(manoeuvres, b.findManoeuvres(restriction, append(slices.Clone(path), next))...)
		}
	}
	return manoeuvres
}

func (b *builder) hasPassedVia(restriction Restriction, path []edgeID) bool {
	if len(restriction.ViaWayIDs) == 0 {
		return b.heads[path[0]].ID == restriction.ViaNodeID
	}
	for _, wayID := range restriction.ViaWayIDs {
		if !slices.ContainsFunc(path, func(edge edgeID) bool { return b.getWayID(edge) == wayID }) {
			return false
		}
	}
	return true
}

// forbidDeviations forbids every turn that leaves all of manoeuvres, which start with the same edge.
func (b *builder) forbidDeviations(forbidden forbiddenPaths, manoeuvres [][]edgeID) {
	for _, path := range manoeuvres {
		for length := 1; length < len(path); length++ {
			prefix := path[:length]
			for _, next := range b.heads[prefix[length-1]].edges {
				isMandated := slices.ContainsFunc(manoeuvres, func(other []edgeID) bool {
					return len(other) > length && slices.Equal(other[:length], prefix) && other[length] == next
				})
				if !isMandated {
					forbidden.add(prefix, next)
				}
			}
		}
	}
}
