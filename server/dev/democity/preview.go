package democity

import (
	"cmp"
	"slices"

	"porukam/server/internal/geo"
	"porukam/server/internal/geodata"
	"porukam/server/internal/geodata/routing"
)

// maxPreviewRoadCount keeps the map of a large real city near 1 MB.
const maxPreviewRoadCount = 12_000

// AreaKind is the type of a PreviewArea.
type AreaKind string

// The kinds of areas.
const (
	AreaWater    AreaKind = "water"
	AreaPark     AreaKind = "park"
	AreaBuilding AreaKind = "building"
)

// PreviewMap is what the browser preview draws in place of the phone's map.
type PreviewMap struct {
	IsDemo bool          `json:"isDemo"`
	Roads  []PreviewRoad `json:"roads"`
	Areas  []PreviewArea `json:"areas"`
}

// PreviewRoad is a routing.Road with its points in Google's polyline format.
type PreviewRoad struct {
	Class    string `json:"class"`
	Name     string `json:"name"`
	Polyline string `json:"polyline"`
}

// PreviewArea is a closed ring in Google's polyline format.
type PreviewArea struct {
	Kind     AreaKind `json:"kind"`
	Polyline string   `json:"polyline"`
}

// BuildPreviewMap returns the dataset's roads and, for a demo city, its river, parks and buildings.
func BuildPreviewMap(dataset *geodata.Dataset) PreviewMap {
	preview := PreviewMap{IsDemo: dataset.IsDemo, Roads: []PreviewRoad{}, Areas: []PreviewArea{}}
	area, facts, err := findCity(dataset.CityID)
	if err != nil {
		// A dataset is only ever loaded for a known city.
		panic(err)
	}
	for _, road := range selectNearestRoads(dataset.Router.ListRoads(), area.Center) {
		preview.Roads = append(preview.Roads, PreviewRoad{road.Class, road.Name, encodePolyline(road.Points)})
	}
	if !dataset.IsDemo {
		return preview
	}

	town := generateTown(area.Center, facts)
	for _, area := range town.areas {
		var ring []geo.Point
		for _, position := range area.ring {
			ring = append(ring, town.toPoint(position))
		}
		preview.Areas = append(preview.Areas, PreviewArea{area.kind, encodePolyline(append(ring, ring[0]))})
	}
	return preview
}

func selectNearestRoads(roads []routing.Road, center geo.Point) []routing.Road {
	if len(roads) <= maxPreviewRoadCount {
		return roads
	}
	return slices.SortedFunc(slices.Values(roads), func(a, b routing.Road) int {
		return cmp.Compare(geo.MeasureDistanceM(center, a.Points[0]), geo.MeasureDistanceM(center, b.Points[0]))
	})[:maxPreviewRoadCount]
}

func encodePolyline(points []geo.Point) string {
	return routing.Route{Points: points}.EncodePolyline()
}
