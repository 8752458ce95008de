package routing

// minComponentLengthM is the length of public edges from which a separate network, such as a town
// across a river, counts as connected. Points near a smaller one snap to another network.
const minComponentLengthM = 20_000

// markConnectedSegments sets IsConnected in the largest strongly connected component and in other large ones.
func (g *Graph) markConnectedSegments() {
	type size struct {
		edgeCount              int
		lengthM, publicLengthM float32
	}
	components := g.findComponents()
	sizes := make([]size, len(components))
	largest := noComponent
	for edge := range g.countEdges() {
		size := &sizes[components[edge]]
		size.edgeCount++
		size.lengthM += g.getSegment(edge).LengthM
		if g.getWay(edge).Use == UsePublic {
			size.publicLengthM += g.getSegment(edge).LengthM
		}
		if size.edgeCount > 1 && (largest == noComponent || size.lengthM > sizes[largest].lengthM) {
			largest = components[edge]
		}
	}
	for edge := range g.countEdges() {
		size := sizes[components[edge]]
		isLarge := size.edgeCount > 1 && size.publicLengthM >= minComponentLengthM
		// A network with no cycle at all has no component to prefer.
		if components[edge] == largest || isLarge || largest == noComponent {
			g.getSegment(edge).IsConnected = true
		}
	}
}

const noComponent edgeID = -1

// findComponents returns, for each edge, one representative edge of its strongly connected component.
// It is Kosaraju's algorithm, without recursion because a path can have a million edges.
func (g *Graph) findComponents() []edgeID {
	predecessors := make([][]edgeID, g.countEdges())
	components := make([]edgeID, g.countEdges())
	for edge := range g.countEdges() {
		components[edge] = noComponent
		for _, turn := range g.listTurns(edge) {
			predecessors[turn.To] = append(predecessors[turn.To], edge)
		}
	}
	postorder := g.listEdgesInPostorder()
	for index := len(postorder) - 1; index >= 0; index-- {
		root := postorder[index]
		for stack := []edgeID{root}; len(stack) > 0; {
			edge := stack[len(stack)-1]
			stack = stack[:len(stack)-1]
			if components[edge] == noComponent {
				components[edge] = root
				stack = append(stack, predecessors[edge]...)
			}
		}
	}
	return components
}

// listEdgesInPostorder returns the edges in the order in which a depth-first search finishes them.
func (g *Graph) listEdgesInPostorder() []edgeID {
	type frame struct {
		edge           edgeID
		remainingTurns []turn
	}
	postorder := make([]edgeID, 0, g.countEdges())
	isVisited := make([]bool, g.countEdges())
	var stack []frame
	visitEdge := func(edge edgeID) {
		if !isVisited[edge] {
			isVisited[edge] = true
			stack = append(stack, frame{edge, g.listTurns(edge)})
		}
	}
	for root := range g.countEdges() {
		visitEdge(root)
		for len(stack) > 0 {
			top := &stack[len(stack)-1]
			if len(top.remainingTurns) == 0 {
				postorder = append(postorder, top.edge)
				stack = stack[:len(stack)-1]
				continue
			}
			next := top.remainingTurns[0].To
			top.remainingTurns = top.remainingTurns[1:]
			visitEdge(next)
		}
	}
	return postorder
}
