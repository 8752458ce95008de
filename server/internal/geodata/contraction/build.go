package contraction

import "slices"

// These bound the vertices that one witness search visits. Stopping early only yields a shortcut that was not needed.
const (
	priorityVisitLimit    = 12
	contractionVisitLimit = 100
)

// builder holds the remaining graph. A contracted vertex keeps its own links but leaves its neighbours' lists.
type builder struct {
	outgoing, incoming [][]builderLink
	// levels holds, for each vertex, the height of the hierarchy below it.
	levels    []int32
	witnesses *searchTree
	shortcuts []shortcut
}

type builderLink struct {
	link
	middle int32
	// arcCount is the number of input arcs that the link represents.
	arcCount int32
}

type shortcut struct {
	Arc
	middle   int32
	arcCount int32
}

// Build prepares the graph whose vertices are numbered from 0 to vertexCount-1.
func Build(vertexCount int, arcs []Arc) *Hierarchy {
	b := &builder{
		outgoing:  make([][]builderLink, vertexCount),
		incoming:  make([][]builderLink, vertexCount),
		levels:    make([]int32, vertexCount),
		witnesses: newSearchTree(vertexCount),
	}
	for _, arc := range arcs {
		if arc.From != arc.To {
			b.addShortcut(shortcut{Arc: arc, middle: noVertex, arcCount: 1})
		}
	}

	hierarchy := &Hierarchy{VertexByRank: b.contractAll(), RankByVertex: make([]int32, vertexCount)}
	for rank, vertex := range hierarchy.VertexByRank {
		hierarchy.RankByVertex[vertex] = int32(rank)
	}
	hierarchy.Forward = hierarchy.newAdjacency(b.outgoing)
	hierarchy.Backward = hierarchy.newAdjacency(b.incoming)
	return hierarchy
}

// contractAll returns the vertices in the order of their contraction.
// A priority is recomputed only when its vertex is next ("lazy updates").
func (b *builder) contractAll() []int32 {
	var candidates queue
	for vertex := range int32(len(b.levels)) {
		candidates.push(queueItem{priority: b.calculatePriority(vertex), vertex: vertex})
	}
	order := make([]int32, 0, len(b.levels))
	for len(candidates) > 0 {
		vertex := candidates.pop().vertex
		if priority := b.calculatePriority(vertex); priority > candidates.getMinimumPriority() {
			candidates.push(queueItem{priority: priority, vertex: vertex})
			continue
		}
		b.contractVertex(vertex)
		order = append(order, vertex)
	}
	return order
}

// calculatePriority is low for a vertex whose contraction keeps the graph sparse and the hierarchy shallow.
func (b *builder) calculatePriority(vertex int32) int32 {
	const scale = 1000
	shortcuts := b.findShortcuts(vertex, priorityVisitLimit)
	removedLinkCount, removedArcCount, addedArcCount := 1, 1, 0
	for _, links := range [][]builderLink{b.incoming[vertex], b.outgoing[vertex]} {
		for _, link := range links {
			removedLinkCount++
			removedArcCount += int(link.arcCount)
		}
	}
	for _, shortcut := range shortcuts {
		addedArcCount += int(shortcut.arcCount)
	}
	return scale*b.levels[vertex] + int32(scale*len(shortcuts)/removedLinkCount+scale*addedArcCount/removedArcCount)
}

// findShortcuts returns the shortcuts that the removal of vertex requires. The next call reuses the slice.
func (b *builder) findShortcuts(vertex int32, visitLimit int) []shortcut {
	b.shortcuts = b.shortcuts[:0]
	for _, in := range b.incoming[vertex] {
		b.searchWitnesses(in, vertex, visitLimit)
		for _, out := range b.outgoing[vertex] {
			if weight := in.Weight + out.Weight; weight < b.witnesses.weights[out.Neighbor] {
				arc := Arc{From: in.Neighbor, To: out.Neighbor, Weight: weight}
				b.shortcuts = append(b.shortcuts, shortcut{Arc: arc, middle: vertex, arcCount: in.arcCount + out.arcCount})
			}
		}
	}
	return b.shortcuts
}

// searchWitnesses looks for paths from the tail of in to the successors of bypassed that avoid bypassed.
func (b *builder) searchWitnesses(in builderLink, bypassed int32, visitLimit int) {
	tree := b.witnesses
	tree.reset()
	tree.relax(in.Neighbor, noVertex, 0)
	var maxWeight int32
	for visitCount := range visitLimit {
		// The bound falls as witnesses appear, but recomputing it costs as much as a visit.
		if visitCount%8 == 0 {
			maxWeight = b.getUnwitnessedWeight(in, bypassed)
		}
		if tree.queue.getMinimumPriority() > maxWeight {
			return
		}
		vertex, isCurrent := tree.popVertex()
		if !isCurrent {
			continue
		}
		for _, link := range b.outgoing[vertex] {
			if weight := tree.weights[vertex] + link.Weight; weight <= maxWeight && link.Neighbor != bypassed {
				tree.relax(link.Neighbor, vertex, weight)
			}
		}
	}
}

// getUnwitnessedWeight returns the highest weight of a path over in and bypassed that has no witness yet, or -1.
func (b *builder) getUnwitnessedWeight(in builderLink, bypassed int32) int32 {
	highestWeight := int32(-1)
	for _, out := range b.outgoing[bypassed] {
		hasOtherEntry := len(b.incoming[out.Neighbor]) > 1
		if weight := in.Weight + out.Weight; hasOtherEntry && weight < b.witnesses.weights[out.Neighbor] {
			highestWeight = max(highestWeight, weight)
		}
	}
	return highestWeight
}

func (b *builder) contractVertex(vertex int32) {
	shortcuts := b.findShortcuts(vertex, contractionVisitLimit)
	detachNeighbors := func(links []builderLink, neighborLinks [][]builderLink) {
		for _, link := range links {
			neighborLinks[link.Neighbor] = slices.DeleteFunc(neighborLinks[link.Neighbor], func(other builderLink) bool {
				return other.Neighbor == vertex
			})
			b.levels[link.Neighbor] = max(b.levels[link.Neighbor], b.levels[vertex]+1)
		}
	}
	detachNeighbors(b.outgoing[vertex], b.incoming)
	detachNeighbors(b.incoming[vertex], b.outgoing)
	for _, shortcut := range shortcuts {
		b.addShortcut(shortcut)
	}
}

func (b *builder) addShortcut(s shortcut) {
	b.outgoing[s.From] = mergeLink(b.outgoing[s.From], builderLink{link{s.To, s.Weight}, s.middle, s.arcCount})
	b.incoming[s.To] = mergeLink(b.incoming[s.To], builderLink{link{s.From, s.Weight}, s.middle, s.arcCount})
}

// mergeLink keeps one link per neighbour: the one with the least weight.
func mergeLink(links []builderLink, added builderLink) []builderLink {
	index := slices.IndexFunc(links, func(other builderLink) bool { return other.Neighbor == added.Neighbor })
	if index < 0 {
		return append(links, added)
	}
	if added.Weight < links[index].Weight {
		links[index] = added
	}
	return links
}

func (h *Hierarchy) newAdjacency(linksByVertex [][]builderLink) adjacency {
	result := adjacency{Offsets: make([]int32, 1, len(linksByVertex)+1)}
	for _, vertex := range h.VertexByRank {
		for _, original := range linksByVertex[vertex] {
			middle := original.middle
			if middle != noVertex {
				middle = h.RankByVertex[middle]
			}
			result.Links = append(result.Links, link{h.RankByVertex[original.Neighbor], original.Weight})
			result.Middles = append(result.Middles, middle)
		}
		result.Offsets = append(result.Offsets, int32(len(result.Links)))
	}
	return result
}
