package contraction

import "slices"

// Endpoint is a vertex where a path may start or end. Weight is added to the paths that use it.
type Endpoint struct {
	Vertex int32
	Weight int32
}

// Path is the result of FindPath. Vertices is valid until the Searcher's next call.
type Path struct {
	Vertices    []int32
	Weight      int32
	SourceIndex int
	TargetIndex int
}

// Searcher holds the working memory of a query. It is not safe for concurrent use.
type Searcher struct {
	hierarchy         *Hierarchy
	forward, backward direction
	bestWeight        int32
	meetingRank       int32
	ranks, vertices   []int32
	// targets are those from which the backward search has run.
	targets []Endpoint
}

// direction is one half of the bidirectional search.
type direction struct {
	*searchTree
	links, reverseLinks *adjacency
}

// NewSearcher returns a Searcher for hierarchy.
func NewSearcher(hierarchy *Hierarchy) *Searcher {
	vertexCount := len(hierarchy.RankByVertex)
	return &Searcher{
		hierarchy: hierarchy,
		forward:   direction{newSearchTree(vertexCount), &hierarchy.Forward, &hierarchy.Backward},
		backward:  direction{newSearchTree(vertexCount), &hierarchy.Backward, &hierarchy.Forward},
	}
}

// FindPath returns a minimum-weight path from any of sources to any of targets, or false if there is none.
func (s *Searcher) FindPath(sources, targets []Endpoint) (Path, bool) {
	s.bestWeight, s.meetingRank = infiniteWeight, noVertex
	s.startSearch(&s.forward, sources)
	// Dispatch routes many drivers to one pickup. The forward search also meets the vertices that an earlier backward search settled.
	if !slices.Equal(targets, s.targets) {
		s.targets = append(s.targets[:0], targets...)
		s.startSearch(&s.backward, targets)
	}
	for {
		forwardWeight, backwardWeight := s.forward.queue.getMinimumPriority(), s.backward.queue.getMinimumPriority()
		if min(forwardWeight, backwardWeight) >= s.bestWeight {
			break
		}
		if forwardWeight <= backwardWeight {
			s.settleNextVertex(&s.forward, &s.backward)
		} else {
			s.settleNextVertex(&s.backward, &s.forward)
		}
	}
	if s.meetingRank == noVertex {
		return Path{}, false
	}

	s.unpackPath()
	first, last := s.ranks[0], s.ranks[len(s.ranks)-1]
	return Path{
		Vertices:    s.vertices,
		Weight:      s.bestWeight,
		SourceIndex: slices.Index(sources, Endpoint{s.hierarchy.VertexByRank[first], s.forward.weights[first]}),
		TargetIndex: slices.Index(targets, Endpoint{s.hierarchy.VertexByRank[last], s.backward.weights[last]}),
	}, true
}

func (s *Searcher) startSearch(search *direction, endpoints []Endpoint) {
	search.reset()
	for _, endpoint := range endpoints {
		search.relax(s.hierarchy.RankByVertex[endpoint.Vertex], noVertex, endpoint.Weight)
	}
}

func (s *Searcher) settleNextVertex(search, opposite *direction) {
	rank, isCurrent := search.popVertex()
	if !isCurrent {
		return
	}
	weight := search.weights[rank]
	if oppositeWeight := opposite.weights[rank]; oppositeWeight < s.bestWeight-weight {
		s.bestWeight, s.meetingRank = weight+oppositeWeight, rank
	}
	if search.isStalled(rank) {
		return
	}
	for _, link := range search.links.listLinks(rank) {
		search.relax(link.Neighbor, rank, weight+link.Weight)
	}
}

// isStalled reports whether a path through a higher rank reaches rank with less weight.
// No minimum-weight path then continues from it ("stall-on-demand").
func (d *direction) isStalled(rank int32) bool {
	weights := d.weights
	weight := weights[rank]
	for _, link := range d.reverseLinks.listLinks(rank) {
		if weights[link.Neighbor] < weight-link.Weight {
			return true
		}
	}
	return false
}

// unpackPath fills ranks with the path through the hierarchy, and vertices with the same path without shortcuts.
func (s *Searcher) unpackPath() {
	s.ranks = s.ranks[:0]
	for rank := s.meetingRank; rank != noVertex; rank = s.forward.parents[rank] {
		s.ranks = append(s.ranks, rank)
	}
	slices.Reverse(s.ranks)
	for rank := s.backward.parents[s.meetingRank]; rank != noVertex; rank = s.backward.parents[rank] {
		s.ranks = append(s.ranks, rank)
	}

	s.vertices = append(s.vertices[:0], s.hierarchy.VertexByRank[s.ranks[0]])
	for index := 1; index < len(s.ranks); index++ {
		s.vertices = s.hierarchy.appendUnpacked(s.vertices, s.ranks[index-1], s.ranks[index])
	}
}
