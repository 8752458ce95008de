package routing

import (
	"github.com/twpayne/go-polyline"

	"porukam/server/internal/geo"
)

// Route is a path by car between two points on roads. Points has at least two elements.
type Route struct {
	DistanceM      int
	DurationS      int
	Points         []geo.Point
	UsesFerry      bool
	UsesWinterRoad bool
}

// EncodePolyline returns Points in Google's polyline format with precision 5.
func (r Route) EncodePolyline() string {
	values := make([]float64, 0, 2*len(r.Points))
	for _, point := range r.Points {
		values = append(values, point.Lat, point.Lon)
	}
	codec := polyline.Codec{Dim: 2, Scale: 1e5}
	// The only error is a value count that is not a multiple of Dim.
	encoded, _ := codec.EncodeFlatCoords(make([]byte, 0, 2*len(values)), values)
	return string(encoded)
}
