package contraction

// searchTree is the state of one run of Dijkstra's algorithm. A reset costs only as much as the last run.
type searchTree struct {
	weights []int32
	parents []int32
	reached []int32
	queue   queue
}

func newSearchTree(vertexCount int) *searchTree {
	tree := &searchTree{weights: make([]int32, vertexCount), parents: make([]int32, vertexCount)}
	for vertex := range tree.weights {
		tree.weights[vertex] = infiniteWeight
	}
	return tree
}

func (t *searchTree) reset() {
	for _, vertex := range t.reached {
		t.weights[vertex] = infiniteWeight
	}
	t.reached = t.reached[:0]
	t.queue = t.queue[:0]
}

// relax records a path to vertex if it weighs less than the known one.
func (t *searchTree) relax(vertex, parent, weight int32) {
	if weight < t.weights[vertex] {
		t.setPath(vertex, parent, weight)
	}
}

func (t *searchTree) setPath(vertex, parent, weight int32) {
	t.weights[vertex] = weight
	t.parents[vertex] = parent
	t.reached = append(t.reached, vertex)
	t.queue.push(queueItem{priority: weight, vertex: vertex})
}

// popVertex removes the queue's minimum. isCurrent is false if a later relax superseded that item.
func (t *searchTree) popVertex() (vertex int32, isCurrent bool) {
	item := t.queue.pop()
	return item.vertex, item.priority == t.weights[item.vertex]
}
