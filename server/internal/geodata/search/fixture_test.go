package search_test

import (
	"strings"

	"github.com/paulmach/osm"

	"porukam/server/internal/geo"
	"porukam/server/internal/geodata/search"
)

var center = geo.Point{Lat: 54.62544, Lon: 39.73586}

// getPointNorth returns the point distanceM north of center.
func getPointNorth(distanceM int) geo.Point {
	return geo.NewPlane(center).ToPoint(0, float64(distanceM))
}

// parseTags parses "key=value|key=value".
func parseTags(text string) osm.Tags {
	var tags osm.Tags
	for pair := range strings.SplitSeq(text, "|") {
		key, value, _ := strings.Cut(pair, "=")
		tags = append(tags, osm.Tag{Key: key, Value: value})
	}
	return tags
}

func createObject(distanceM int, tags string) []search.Entry {
	return search.ExtractEntries(parseTags(tags), getPointNorth(distanceM))
}

// createStreet returns a road distanceM north of center and its houses, 10 m apart.
func createStreet(distanceM int, name string, houseNumbers ...string) []search.Entry {
	entries := createObject(distanceM, "highway=residential|name="+name)
	for index, houseNumber := range houseNumbers {
		entries = append(entries, createObject(distanceM+10*index, "building=yes|addr:street="+name+"|addr:housenumber="+houseNumber)...)
	}
	return entries
}

func createIndex(objects ...[]search.Entry) *search.Index {
	entries := createObject(0, "place=city|name=Рязань")
	for _, object := range objects {
		entries = append(entries, object...)
	}
	return search.NewIndex("Рязань", entries)
}

func listLabels(results []search.Result) []string {
	labels := []string{}
	for _, result := range results {
		labels = append(labels, result.Label)
	}
	return labels
}

func searchLabels(index *search.Index, query string) []string {
	return listLabels(index.Search(query, center, 10))
}

func createCityIndex() *search.Index {
	return createIndex(
		createStreet(200, "улица Ленина", "1", "5", "10", "10 к2", "12/34", "15", "15А", "15А с1", "20", "20А", "20Б", "50", "51"),
		createStreet(500, "улица Есенина", "1", "9", "10"),
		createStreet(700, "Первомайский проспект", "10", "12"),
		createStreet(900, "Первомайский проезд", "7", "10"),
		createStreet(600, "Первомайская улица", "7", "10"),
		createStreet(1100, "Красная улица", "1", "3"),
		createStreet(1300, "1-я Красная улица", "1", "3"),
		createStreet(1500, "2-я Красная улица", "1", "3"),
		createStreet(1700, "улица 8 Марта", "3", "8"),
		createStreet(1900, "улица Новосёлов", "5"),
		createStreet(2100, "Советская улица", "5"),
		createStreet(2300, "улица им. Маршала Г.К. Жукова", "4"),
		createStreet(2500, "Набережная улица", "2"),
		createStreet(2700, "Вокзальная улица", "2"),
		createStreet(2900, "Рязанская улица", "2"),
		createStreet(3100, "улица Горького", "2Б"),
		createStreet(3300, "Железнодорожная улица", "2"),
		createStreet(3400, "Рабоче-Крестьянская улица", "6"),
		createObject(100, "highway=bus_stop|name=Улица Есенина"),
		createObject(1000, "highway=bus_stop|name=Вокзал"),
		createObject(210, "amenity=pharmacy|name=Будь здоров|addr:street=улица Ленина|addr:housenumber=5"),
		createObject(510, "amenity=pharmacy|name=Аптека|addr:street=улица Есенина|addr:housenumber=9"),
		createObject(1200, "amenity=school|name=Школа № 7"),
		createObject(1400, "shop=mall|name=Премьер|name:en=Premier Mall"),
		createObject(1600, "shop=outpost|name=Ozon"),
		createObject(3500, "railway=station|name=Рязань-I"),
		createObject(4000, "railway=station|name=Рязань-II"),
		createObject(4500, "amenity=bus_station|name=Центральный"),
		createObject(12_000, "aeroway=aerodrome|iata=RZN|name=Турлатово"),
		createObject(40_000, "place=town|name=Рыбное"),
		createStreet(40_100, "улица Ленина", "5", "77"),
	)
}
