package importer

import (
	"slices"

	"github.com/paulmach/osm"

	"porukam/server/internal/geo"
	"porukam/server/internal/geodata/routing"
)

// nodeTable holds the nodes with a fixed set of IDs. Sorted slices take a third of the memory of a map.
type nodeTable struct {
	ids       []osm.NodeID
	points    []geo.Point
	controls  []routing.Control
	isPresent []bool
}

// newNodeTable takes ownership of ids, which may repeat.
func newNodeTable(ids []osm.NodeID) *nodeTable {
	slices.Sort(ids)
	ids = slices.Clone(slices.Compact(ids))
	return &nodeTable{
		ids:       ids,
		points:    make([]geo.Point, len(ids)),
		controls:  make([]routing.Control, len(ids)),
		isPresent: make([]bool, len(ids)),
	}
}

func (t *nodeTable) hasID(node *osm.Node) bool {
	_, isFound := slices.BinarySearch(t.ids, node.ID)
	return isFound
}

// setNode ignores a node whose ID is not in the table.
func (t *nodeTable) setNode(node *osm.Node) {
	if index, isFound := slices.BinarySearch(t.ids, node.ID); isFound {
		t.points[index] = geo.Point{Lat: node.Lat, Lon: node.Lon}
		t.controls[index] = parseControl(node.Tags)
		t.isPresent[index] = true
	}
}

// listRuns returns the sequences of at least two consecutive nodes that the sources hold.
// A way that crosses the border of an extract can lack some of its nodes.
func (t *nodeTable) listRuns(ids []osm.NodeID) [][]routing.Node {
	var runs [][]routing.Node
	run := make([]routing.Node, 0, len(ids))
	endRun := func() {
		if len(run) >= 2 {
			runs = append(runs, run)
		}
		run = nil
	}
	for _, id := range ids {
		index, isFound := slices.BinarySearch(t.ids, id)
		if !isFound || !t.isPresent[index] {
			endRun()
			continue
		}
		run = append(run, routing.Node{ID: int64(id), Point: t.points[index], Control: t.controls[index]})
	}
	endRun()
	return runs
}
