package importer

import (
	"cmp"
	"slices"
	"strings"

	"github.com/paulmach/osm"

	"porukam/server/internal/geodata/osmtag"
	"porukam/server/internal/geodata/routing"
)

// access is a taxi's right to use a way or pass a node. A higher value permits more.
type access int

const (
	accessUnspecified access = iota
	accessDenied
	accessLocal
	accessPublic
)

// taxiModes lists the transport modes that include a taxi, from the most to the least specific.
// psv is absent because in Russia it marks bus lanes and stops, which not every taxi may use.
var taxiModes = []string{"taxi", "motorcar", "motor_vehicle", "vehicle"}

var accessByValue = map[string]access{
	"yes": accessPublic, "permissive": accessPublic, "designated": accessPublic, "official": accessPublic,
	"destination": accessLocal, "customers": accessLocal, "delivery": accessLocal, "residents": accessLocal,
	"no": accessDenied, "private": accessDenied, "permit": accessDenied, "military": accessDenied,
	"agricultural": accessDenied, "forestry": accessDenied, "emergency": accessDenied, "psv": accessDenied,
}

var (
	openBarriers = []string{"no", "entrance", "cattle_grid", "toll_booth", "border_control", "height_restrictor", "arch", "kerb"}
	gateBarriers = []string{"gate", "lift_gate", "swing_gate", "sliding_gate", "sally_port"}
)

func parseAccess(tags osm.Tags) access {
	result := accessUnspecified
	modeValue := osmtag.FindFirstValue(tags, taxiModes...)
	for value := range strings.SplitSeq(cmp.Or(modeValue, tags.Find("access")), ";") {
		result = max(result, accessByValue[strings.TrimSpace(value)])
	}
	return result
}

func parseControl(tags osm.Tags) routing.Control {
	barrier, access := tags.Find("barrier"), parseAccess(tags)
	switch {
	case barrier != "" && access == accessDenied:
		return routing.ControlBarrier
	case barrier == "" || access == accessPublic || slices.Contains(openBarriers, barrier):
		if tags.Find("highway") == "traffic_signals" {
			return routing.ControlTrafficSignals
		}
		return routing.ControlNone
	case access == accessLocal || slices.Contains(gateBarriers, barrier) && tags.Find("locked") != "yes":
		return routing.ControlGate
	default:
		return routing.ControlBarrier
	}
}

// parseRestrictions returns one restriction per pair of from and to members, or none if the relation
// does not apply to a taxi at all times.
func parseRestrictions(relation *osm.Relation) []routing.Restriction {
	tags := relation.Tags
	value := osmtag.FindFirstValue(tags, "restriction:taxi", "restriction:motorcar", "restriction:motor_vehicle", "restriction")
	isMandatory := strings.HasPrefix(value, "only_")
	if !isMandatory && !strings.HasPrefix(value, "no_") || strings.HasSuffix(value, "_on_red") {
		return nil
	}
	for mode := range strings.SplitSeq(tags.Find("except"), ";") {
		if slices.Contains(taxiModes, strings.TrimSpace(mode)) {
			return nil
		}
	}

	restriction := routing.Restriction{IsMandatory: isMandatory, ViaWayIDs: listMemberIDs(relation, osm.TypeWay, "via")}
	if viaNodeIDs := listMemberIDs(relation, osm.TypeNode, "via"); len(viaNodeIDs) == 1 {
		restriction.ViaNodeID = viaNodeIDs[0]
	} else if len(restriction.ViaWayIDs) == 0 {
		return nil
	}
	var restrictions []routing.Restriction
	for _, fromWayID := range listMemberIDs(relation, osm.TypeWay, "from") {
		for _, toWayID := range listMemberIDs(relation, osm.TypeWay, "to") {
			restriction.FromWayID, restriction.ToWayID = fromWayID, toWayID
			restrictions = append(restrictions, restriction)
		}
	}
	return restrictions
}

func listMemberIDs(relation *osm.Relation, memberType osm.Type, role string) []int64 {
	var ids []int64
	for _, member := range relation.Members {
		if member.Type == memberType && member.Role == role {
			ids = append(ids, member.Ref)
		}
	}
	return ids
}
