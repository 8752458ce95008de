package importer

import (
	"context"
	"fmt"
	"io"
	"maps"
	"slices"
	"strings"

	"github.com/paulmach/osm"

	"porukam/server/internal/geo"
	"porukam/server/internal/geodata/routing"
)

// collection holds the objects that any of the areas may need. Neighbouring extracts overlap,
// so objects are keyed by ID.
type collection struct {
	extents []extent
	// detailNodeIDs holds the sorted IDs of the nodes in the detailed part of any area.
	detailNodeIDs []osm.NodeID
	nodes         *nodeTable

	roads        map[osm.WayID]wayProfile
	restrictions map[osm.RelationID][]routing.Restriction

	pointFeatures    map[osm.NodeID]feature
	wayFeatures      map[osm.WayID]osm.Tags
	relationFeatures map[osm.RelationID]multipolygon
	// isRegionalByOutlineID holds the outer ways of relationFeatures, and whether any of their relations is regional.
	isRegionalByOutlineID map[osm.WayID]bool
	// wayNodeIDs holds the geometry of roads, wayFeatures and outlines.
	wayNodeIDs map[osm.WayID][]osm.NodeID
}

// feature is an object that yields search entries, or an airport terminal.
type feature struct {
	tags  osm.Tags
	point geo.Point
}

type multipolygon struct {
	tags        osm.Tags
	outerWayIDs []int64
}

// collectObjects reads the sources three times, so that it stores the coordinates of the needed nodes only.
func collectObjects(ctx context.Context, sources []Source, extents []extent, progress io.Writer) (*collection, error) {
	c := &collection{
		extents:               extents,
		roads:                 map[osm.WayID]wayProfile{},
		restrictions:          map[osm.RelationID][]routing.Restriction{},
		pointFeatures:         map[osm.NodeID]feature{},
		wayFeatures:           map[osm.WayID]osm.Tags{},
		relationFeatures:      map[osm.RelationID]multipolygon{},
		isRegionalByOutlineID: map[osm.WayID]bool{},
		wayNodeIDs:            map[osm.WayID][]osm.NodeID{},
	}
	for _, source := range sources {
		v := visitor{visitNode: c.addNode, isNodeNeeded: c.isNodeNeeded, visitRelation: c.addRelation}
		if err := source.scan(ctx, v, progress, "1/3 places"); err != nil {
			return nil, err
		}
	}

	slices.Sort(c.detailNodeIDs)
	for _, source := range sources {
		hasWays := false
		visitWay := func(way *osm.Way) {
			hasWays = true
			c.addWay(way)
		}
		if err := source.scan(ctx, visitor{visitWay: visitWay}, progress, "2/3 ways"); err != nil {
			return nil, err
		}
		if !hasWays {
			return nil, fmt.Errorf("%s: %w", source.name, ErrEmptySource)
		}
	}
	c.detailNodeIDs = nil

	c.nodes = newNodeTable(slices.Concat(slices.Collect(maps.Values(c.wayNodeIDs))...))
	for _, source := range sources {
		if err := source.scan(ctx, visitor{visitNode: c.nodes.setNode, isNodeNeeded: c.nodes.hasID}, progress, "3/3 coordinates"); err != nil {
			return nil, err
		}
	}
	return c, nil
}

func (c *collection) isNodeNeeded(node *osm.Node) bool {
	return len(node.Tags) > 0 || c.isDetailedNode(node)
}

func (c *collection) isDetailedNode(node *osm.Node) bool {
	for index := range c.extents {
		if c.extents[index].detail.contains(geo.FromOrb(node.Point())) {
			return true
		}
	}
	return false
}

func (c *collection) addNode(node *osm.Node) {
	isDetailed := c.isDetailedNode(node)
	if isDetailed {
		c.detailNodeIDs = append(c.detailNodeIDs, node.ID)
	}
	if len(node.Tags) > 0 && isFeatureNeeded(node.Tags, isDetailed) {
		c.pointFeatures[node.ID] = feature{tags: node.Tags, point: geo.FromOrb(node.Point())}
	}
}

func isFeatureNeeded(tags osm.Tags, isDetailed bool) bool {
	if isDetailed {
		return isFeature(tags)
	}
	return isRegionalFeature(tags)
}

func (c *collection) addRelation(relation *osm.Relation) {
	relationType := relation.Tags.Find("type")
	if strings.HasPrefix(relationType, "restriction") {
		c.restrictions[relation.ID] = parseRestrictions(relation)
	}
	if relationType == "multipolygon" && isFeature(relation.Tags) {
		outerWayIDs := listMemberIDs(relation, osm.TypeWay, "outer")
		c.relationFeatures[relation.ID] = multipolygon{tags: relation.Tags, outerWayIDs: outerWayIDs}
		isRegional := isRegionalFeature(relation.Tags)
		for _, id := range outerWayIDs {
			c.isRegionalByOutlineID[osm.WayID(id)] = c.isRegionalByOutlineID[osm.WayID(id)] || isRegional
		}
	}
}

func (c *collection) addWay(way *osm.Way) {
	if len(way.Nodes) < 2 {
		return
	}
	isDetailed := c.isDetailedWay(way)
	isRegionalOutline, isOutline := c.isRegionalByOutlineID[way.ID]
	isNeeded := isRegionalOutline || isOutline && isDetailed
	if profile, isRoad := parseWayProfile(way.Tags); isRoad && (isDetailed || profile.isMain) {
		c.roads[way.ID] = profile
		isNeeded = true
	}
	if isFeatureNeeded(way.Tags, isDetailed) {
		c.wayFeatures[way.ID] = way.Tags
		isNeeded = true
	}
	// Of two copies from overlapping extracts, the longer one is the uncut one.
	if isNeeded && len(way.Nodes) > len(c.wayNodeIDs[way.ID]) {
		c.wayNodeIDs[way.ID] = slices.Compact(way.Nodes.NodeIDs())
	}
}

// isDetailedWay tests three nodes only. A way that enters the suburbs between them is not needed.
func (c *collection) isDetailedWay(way *osm.Way) bool {
	for _, index := range []int{0, len(way.Nodes) / 2, len(way.Nodes) - 1} {
		if _, isFound := slices.BinarySearch(c.detailNodeIDs, way.Nodes[index].ID); isFound {
			return true
		}
	}
	return false
}
