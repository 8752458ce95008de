package search

import (
	"math"

	"github.com/tidwall/rtree"

	"porukam/server/internal/geo"
)

// settlementRadiiM is how far from its centre a settlement of each category typically extends.
var settlementRadiiM = map[string]int{"city": 15_000, "town": 5000, "village": 2000, "hamlet": 1000}

// cell is a part of the map of about 500 by 500 metres.
type cell struct{ row, column int }

func findCell(point geo.Point) cell {
	const rowsPerDegree, columnsPerDegree = 220, 130
	return cell{int(math.Floor(point.Lat * rowsPerDegree)), int(math.Floor(point.Lon * columnsPerDegree))}
}

// settlementLocator estimates the settlement of an object, since most have no addr:city and a dataset has no boundaries.
type settlementLocator struct {
	cityName    string
	extents     rtree.RTreeG[*Entry]
	namesByCell map[cell]string
}

func newSettlementLocator(cityName string, entries []Entry) *settlementLocator {
	locator := &settlementLocator{cityName: cityName, namesByCell: map[cell]string{}}
	for index := range entries {
		entry := &entries[index]
		if entry.Settlement != "" {
			locator.namesByCell[findCell(entry.Point)] = entry.Settlement
		}
		if radiusM := settlementRadiiM[entry.Category]; entry.Kind == KindSettlement && radiusM > 0 && !locator.isRepeated(entry) {
			box := geo.NewBoxAround(entry.Point, radiusM)
			locator.extents.Insert(box.Min.ToOrb(), box.Max.ToOrb(), entry)
		}
	}
	return locator
}

// isRepeated reports whether entry lies in an earlier settlement of the same name. OSM often maps a settlement twice:
// as a node at its centre, which a dataset lists first, and as an area.
func (l *settlementLocator) isRepeated(entry *Entry) bool {
	isRepeated := false
	if entry.Kind == KindSettlement {
		l.extents.Search(entry.Point.ToOrb(), entry.Point.ToOrb(), func(_, _ [2]float64, other *Entry) bool {
			isRepeated = other != entry && other.Name == entry.Name && other.Category == entry.Category
			return !isRepeated
		})
	}
	return isRepeated
}

// findName prefers the entry's own tag, then a neighbour's tag, then the settlement whose extent the entry is deepest in.
func (l *settlementLocator) findName(entry *Entry) string {
	if entry.Kind == KindSettlement && settlementRadiiM[entry.Category] > 0 {
		return entry.Name
	}
	if entry.Settlement != "" {
		return entry.Settlement
	}
	entryCell := findCell(entry.Point)
	name, isKnown := l.namesByCell[entryCell]
	if !isKnown {
		name = l.findSurroundingSettlement(entry.Point)
		l.namesByCell[entryCell] = name
	}
	return name
}

// findSurroundingSettlement returns an empty name in open country, and the city's name when no settlement is mapped.
func (l *settlementLocator) findSurroundingSettlement(point geo.Point) string {
	if l.extents.Len() == 0 {
		return l.cityName
	}
	name, lowestShare := "", math.Inf(1)
	l.extents.Search(point.ToOrb(), point.ToOrb(), func(_, _ [2]float64, settlement *Entry) bool {
		share := float64(geo.MeasureDistanceM(point, settlement.Point)) / float64(settlementRadiiM[settlement.Category])
		if share < lowestShare {
			name, lowestShare = settlement.Name, share
		}
		return true
	})
	return name
}
