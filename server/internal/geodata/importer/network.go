package importer

import (
	"maps"
	"slices"

	"porukam/server/internal/geodata/routing"
)

// buildNetwork returns the roads of one area, ordered by ID so that equal input gives an equal dataset.
func (c *collection) buildNetwork(extent extent) routing.Network {
	var network routing.Network
	for _, id := range slices.Sorted(maps.Keys(c.roads)) {
		profile := c.roads[id]
		limit := extent.detail
		if profile.isMain {
			limit = extent.region
		}
		for _, nodes := range c.nodes.listRuns(c.wayNodeIDs[id]) {
			if limit.containsAnyNode(nodes) {
				speedKmh := profile.calculateSpeedKmh(extent.zone.contains(nodes[len(nodes)/2].Point))
				network.Ways = append(network.Ways, routing.Way{ID: int64(id), Nodes: nodes, Attributes: profile.Attributes, SpeedKmh: speedKmh})
			}
		}
	}
	for _, id := range slices.Sorted(maps.Keys(c.restrictions)) {
		network.Restrictions = append(network.Restrictions, c.restrictions[id]...)
	}
	return network
}

func (c *collection) hasRoadIn(zone circle) bool {
	for id := range c.roads {
		if slices.ContainsFunc(c.nodes.listRuns(c.wayNodeIDs[id]), zone.containsAnyNode) {
			return true
		}
	}
	return false
}

func (c circle) containsAnyNode(nodes []routing.Node) bool {
	return slices.ContainsFunc(nodes, func(node routing.Node) bool { return c.contains(node.Point) })
}
