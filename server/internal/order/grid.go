package order

import (
	"math"

	"porukam/server/internal/geo"
)

// These match the definition of driver_presences.cell.
const (
	gridRowsPerDegree    = 20
	gridColumnsPerDegree = 10
	gridRowStride        = 10_000
)

// listCellsAround returns the grid cells that cover every point within radiusM of center.
func listCellsAround(center geo.Point, radiusM int) []int {
	box := geo.NewBoxAround(center, radiusM)
	var cells []int
	for row := math.Floor(box.Min.Lat * gridRowsPerDegree); row <= box.Max.Lat*gridRowsPerDegree; row++ {
		for column := math.Floor(box.Min.Lon * gridColumnsPerDegree); column <= box.Max.Lon*gridColumnsPerDegree; column++ {
			cells = append(cells, int(row*gridRowStride+column))
		}
	}
	return cells
}
