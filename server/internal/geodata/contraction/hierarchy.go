// Package contraction finds minimum-weight paths in a directed graph with contraction hierarchies
// (Geisberger, Sanders, Schultes and Delling, 2008).
//
// Build removes the vertices one at a time, from the least to the most important, and adds a shortcut wherever
// a removal would lengthen a path. A vertex's position in that order is its rank. A Searcher then needs only
// the links that lead to a higher rank, from both ends of the path.
package contraction

import "math"

const (
	noVertex       int32 = -1
	infiniteWeight int32 = math.MaxInt32
)

// Arc is a directed edge of the input graph. Weight is not negative, and no path weighs over 2^30.
type Arc struct {
	From, To int32
	Weight   int32
}

// Hierarchy is a graph prepared for queries. Its fields are exported for encoding/gob only.
// Forward and Backward identify vertices by rank, which keeps the most visited ones adjacent in memory.
type Hierarchy struct {
	RankByVertex []int32
	VertexByRank []int32
	// Forward holds each vertex's arcs to higher ranks, and Backward its arcs from higher ranks.
	Forward, Backward adjacency
}

// adjacency holds the links of rank r at the indexes from Offsets[r] up to Offsets[r+1].
type adjacency struct {
	Offsets []int32
	Links   []link
	// Middles holds the rank that each link bypasses, or noVertex for an input arc.
	Middles []int32
}

type link struct {
	Neighbor int32
	Weight   int32
}

func (a *adjacency) listLinks(rank int32) []link {
	return a.Links[a.Offsets[rank]:a.Offsets[rank+1]]
}

// findMiddle requires that rank has a link to neighbor.
func (a *adjacency) findMiddle(rank, neighbor int32) int32 {
	index := a.Offsets[rank]
	for a.Links[index].Neighbor != neighbor {
		index++
	}
	return a.Middles[index]
}

// appendUnpacked appends the input vertices of the link between two ranks, without the first one.
func (h *Hierarchy) appendUnpacked(vertices []int32, from, to int32) []int32 {
	var middle int32
	if from < to {
		middle = h.Forward.findMiddle(from, to)
	} else {
		middle = h.Backward.findMiddle(to, from)
	}
	if middle == noVertex {
		return append(vertices, h.VertexByRank[to])
	}
	return h.appendUnpacked(h.appendUnpacked(vertices, from, middle), middle, to)
}
