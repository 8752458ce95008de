package geodata

import "porukam/server/internal/geo"

// Area is the part of the map that one dataset covers. RadiusM is the radius of the city zone.
type Area struct {
	CityID  string
	Name    string
	Center  geo.Point
	RadiusM int
}

// ListAreas returns the areas of all cities. The cities table holds the same centres and radii;
// they are repeated here so that an import needs no database.
func ListAreas() []Area {
	return []Area{
		{CityID: "volgograd", Name: "Волгоград", Center: geo.Point{Lat: 48.707, Lon: 44.51703}, RadiusM: 35_000},
		{CityID: "kamyshin", Name: "Камышин", Center: geo.Point{Lat: 50.09833, Lon: 45.41601}, RadiusM: 10_000},
		{CityID: "kasimov", Name: "Касимов", Center: geo.Point{Lat: 54.93735, Lon: 41.39132}, RadiusM: 8_000},
		{CityID: "nizhnevartovsk", Name: "Нижневартовск", Center: geo.Point{Lat: 60.93967, Lon: 76.56962}, RadiusM: 13_000},
		{CityID: "obninsk", Name: "Обнинск", Center: geo.Point{Lat: 55.09431, Lon: 36.61216}, RadiusM: 7_000},
		{CityID: "rubtsovsk", Name: "Рубцовск", Center: geo.Point{Lat: 51.50121, Lon: 81.20787}, RadiusM: 10_000},
		{CityID: "ryazan", Name: "Рязань", Center: geo.Point{Lat: 54.62544, Lon: 39.73586}, RadiusM: 25_000},
		{CityID: "salekhard", Name: "Салехард", Center: geo.Point{Lat: 66.53, Lon: 66.60194}, RadiusM: 10_000},
		{CityID: "smolensk", Name: "Смоленск", Center: geo.Point{Lat: 54.78263, Lon: 32.04525}, RadiusM: 17_000},
		{CityID: "shadrinsk", Name: "Шадринск", Center: geo.Point{Lat: 56.08703, Lon: 63.62972}, RadiusM: 11_000},
	}
}

// FindArea returns false for an unknown cityID.
func FindArea(cityID string) (Area, bool) {
	for _, area := range ListAreas() {
		if area.CityID == cityID {
			return area, true
		}
	}
	return Area{}, false
}
