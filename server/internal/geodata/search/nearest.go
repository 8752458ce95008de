package search

import (
	"cmp"

	"porukam/server/internal/geo"
)

const (
	maxNearestDistanceM = 100
	// A POI labels a point only when it is this much nearer than any house.
	addressPreferenceM = 20
	// A settlement labels the points within its typical radius, but no farther than maxSettlementDistanceM from its centre.
	maxSettlementDistanceM = 2000
	// districtRadiusM is for the categories that settlementRadiiM lacks, such as suburbs and allotments.
	districtRadiusM = 500
)

func (index *Index) insertTarget(target target) {
	position := target.getPoint().ToOrb()
	index.targetsByArea.Insert(position, position, target)
}

func (index *Index) insertSettlement(settlement *place) {
	box := geo.NewBoxAround(settlement.point, getLabelRadiusM(settlement))
	index.settlementsByExtent.Insert(box.Min.ToOrb(), box.Max.ToOrb(), settlement)
}

func getLabelRadiusM(settlement *place) int {
	return min(cmp.Or(settlementRadiiM[settlement.category], districtRadiusM), maxSettlementDistanceM)
}

// FindNearest returns the address or POI nearest to point, or false when there is none within 100 m.
func (index *Index) FindNearest(point geo.Point) (Result, bool) {
	var nearest target
	lowestCostM := 0
	box := geo.NewBoxAround(point, maxNearestDistanceM)
	index.targetsByArea.Search(box.Min.ToOrb(), box.Max.ToOrb(), func(_, _ [2]float64, candidate target) bool {
		costM := geo.MeasureDistanceM(point, candidate.getPoint())
		if costM > maxNearestDistanceM {
			return true
		}
		if candidate.house == nil && !candidate.place.isHub {
			costM += addressPreferenceM
		}
		if nearest.place == nil || costM < lowestCostM {
			nearest, lowestCostM = candidate, costM
		}
		return true
	})
	if nearest.place == nil {
		return Result{}, false
	}
	return nearest.toResult(point), true
}

// FindSettlement returns the nearest of the settlements and districts around point, other than the city itself.
func (index *Index) FindSettlement(point geo.Point) (nearest Result, isFound bool) {
	index.settlementsByExtent.Search(point.ToOrb(), point.ToOrb(), func(_, _ [2]float64, settlement *place) bool {
		candidate := target{place: settlement}.toResult(point)
		if candidate.DistanceM <= getLabelRadiusM(settlement) && (!isFound || candidate.DistanceM < nearest.DistanceM) {
			nearest, isFound = candidate, true
		}
		return true
	})
	return nearest, isFound
}
