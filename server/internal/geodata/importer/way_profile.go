package importer

import (
	"cmp"
	"slices"
	"strconv"
	"strings"

	"github.com/paulmach/osm"

	"porukam/server/internal/geodata/osmtag"
	"porukam/server/internal/geodata/routing"
)

// roadType describes one value of the highway tag. Its speeds are averages in ordinary traffic, not limits.
type roadType struct {
	class           string
	townSpeedKmh    float64
	countrySpeedKmh float64
	// isMain marks the roads that are imported in the whole area, not only around the city.
	isMain bool
}

var roadTypes = map[string]roadType{
	"motorway":       {"motorway", 70, 95, true},
	"motorway_link":  {"motorway", 40, 50, true},
	"trunk":          {"primary", 48, 80, true},
	"trunk_link":     {"primary", 32, 45, true},
	"primary":        {"primary", 42, 72, true},
	"primary_link":   {"primary", 28, 40, true},
	"secondary":      {"secondary", 38, 65, true},
	"secondary_link": {"secondary", 25, 35, true},
	"tertiary":       {"secondary", 32, 55, true},
	"tertiary_link":  {"secondary", 22, 30, true},
	"unclassified":   {"street", 25, 40, true},
	"residential":    {"street", 22, 22, false},
	"road":           {"street", 20, 30, false},
	"living_street":  {"street", 12, 12, false},
	"service":        {"service", 12, 12, false},
}

var ferryType = roadType{"ferry", 10, 10, true}

const (
	townSpeedLimitKmh = 60
	// speedLimitFactor converts a limit to the highest average speed under it.
	speedLimitFactor   = 0.9
	unpavedSpeedKmh    = 25
	winterRoadSpeedKmh = 25
)

var (
	unpavedSurfaces     = []string{"unpaved", "ground", "dirt", "earth", "grass", "mud", "sand"}
	destinationServices = []string{"parking_aisle", "drive-through"}
	implicitLimits      = map[string]float64{"RU:living_street": 20, "RU:urban": 60, "RU:rural": 90, "RU:motorway": 110}
)

// wayProfile is what the tags of a way mean for a taxi.
type wayProfile struct {
	routing.Attributes
	roadType
	// speedLimitKmh is 0 if unknown.
	speedLimitKmh float64
	isUnpaved     bool
}

// parseWayProfile returns false for a way that a taxi cannot use.
func parseWayProfile(tags osm.Tags) (wayProfile, bool) {
	isFerry := tags.Find("route") == "ferry"
	roadType, isRoad := roadTypes[tags.Find("highway")]
	if isFerry {
		roadType = ferryType
	} else if !isRoad {
		return wayProfile{}, false
	}

	access := parseAccess(tags)
	// Most ferries with no access tags are passenger boats.
	isPassengerFerry := isFerry && !isCarFerry(tags)
	oneway := osmtag.FindFirstValue(tags, "oneway:taxi", "oneway:motorcar", "oneway:motor_vehicle", "oneway")
	if access == accessDenied || isPassengerFerry || isImpassable(tags) || oneway == "reversible" {
		return wayProfile{}, false
	}

	profile := wayProfile{
		Attributes: routing.Attributes{
			Name:         osmtag.FindName(tags),
			Class:        roadType.class,
			Use:          parseUse(tags, access),
			IsFerry:      isFerry,
			IsWinterRoad: !isFerry && isWinterRoad(tags),
		},
		roadType:      roadType,
		speedLimitKmh: parseSpeedLimitKmh(tags),
		isUnpaved:     slices.Contains(unpavedSurfaces, tags.Find("surface")),
	}
	profile.AllowsForward, profile.AllowsBackward = parseDirections(tags, oneway)
	profile.isMain = profile.isMain || profile.IsWinterRoad
	return profile, profile.AllowsForward || profile.AllowsBackward
}

func parseUse(tags osm.Tags, access access) routing.Use {
	isService := tags.Find("highway") == "service"
	switch {
	case access == accessLocal || isService && slices.Contains(destinationServices, tags.Find("service")):
		return routing.UseDestination
	case isService:
		return routing.UseService
	default:
		return routing.UsePublic
	}
}

func isCarFerry(tags osm.Tags) bool {
	_, hasRoadType := roadTypes[tags.Find("ferry")]
	return hasRoadType || osmtag.FindFirstValue(tags, "motorcar", "motor_vehicle", "vehicle") != ""
}

func isImpassable(tags osm.Tags) bool {
	return tags.Find("area") == "yes" || tags.Find("smoothness") == "impassable" || tags.Find("service") == "emergency_access"
}

func isWinterRoad(tags osm.Tags) bool {
	return tags.Find("winter_road") == "yes" || tags.Find("ice_road") == "yes" || tags.Find("seasonal") == "winter"
}

func parseDirections(tags osm.Tags, oneway string) (allowsForward, allowsBackward bool) {
	junction := tags.Find("junction")
	if oneway == "" && (junction == "roundabout" || junction == "circular" || tags.Find("highway") == "motorway") {
		oneway = "yes"
	}
	isDenied := func(direction string) bool {
		return osmtag.FindFirstValue(tags, "motorcar:"+direction, "motor_vehicle:"+direction, "vehicle:"+direction) == "no"
	}
	isForwardOnly := oneway == "yes" || oneway == "true" || oneway == "1"
	return oneway != "-1" && !isDenied("forward"), !isForwardOnly && !isDenied("backward")
}

func parseSpeedLimitKmh(tags osm.Tags) float64 {
	const minLimitKmh = 5
	value := osmtag.FindFirstValue(tags, "maxspeed", "maxspeed:type", "source:maxspeed")
	if limitKmh, err := strconv.Atoi(strings.TrimSuffix(value, " km/h")); err == nil && limitKmh >= minLimitKmh {
		return float64(limitKmh)
	}
	return implicitLimits[value]
}

// calculateSpeedKmh treats a way as a town street by its speed limit or, if that is unknown, by isInZone.
func (p wayProfile) calculateSpeedKmh(isInZone bool) float64 {
	speedKmh := p.countrySpeedKmh
	if hasLimit := p.speedLimitKmh > 0; hasLimit && p.speedLimitKmh <= townSpeedLimitKmh || !hasLimit && isInZone {
		speedKmh = p.townSpeedKmh
	}
	speedKmh = min(speedKmh, cmp.Or(p.speedLimitKmh*speedLimitFactor, speedKmh))
	if p.isUnpaved {
		speedKmh = min(speedKmh, unpavedSpeedKmh)
	}
	if p.IsWinterRoad {
		speedKmh = min(speedKmh, winterRoadSpeedKmh)
	}
	return speedKmh
}
