package search

import (
	"strconv"
	"strings"
)

// wordTable maps Russian words, and the romanized forms of Russian and English words, to a value.
type wordTable map[string]string

// newWordTable takes the space-separated spellings of each value.
func newWordTable(spellingsByValue map[string]string) wordTable {
	table := wordTable{}
	for value, spellings := range spellingsByValue {
		for spelling := range strings.FieldsSeq(spellings) {
			table[romanize(spelling)] = value
			if !isLatin(spelling) {
				table[spelling] = value
			}
		}
	}
	return table
}

func newWordSet(spellings string) wordTable {
	return newWordTable(map[string]string{"": spellings})
}

func (t wordTable) lookUp(word string) (string, bool) {
	if isLatin(word) {
		word = romanize(word)
	}
	value, isFound := t[word]
	return value, isFound
}

func (t wordTable) contains(word string) bool {
	_, isFound := t.lookUp(word)
	return isFound
}

const defaultStreetType = "улица"

// streetTypes maps a spelling to the space-separated types that it can mean.
var streetTypes = newWordTable(map[string]string{
	defaultStreetType: "улица улице улицу улицы ул street st",
	"проспект":        "проспект проспекте просп пркт avenue ave",
	"проезд":          "проезд проезде прд",
	"проспект проезд": "пр",
	"переулок":        "переулок переулке пер lane",
	"бульвар":         "бульвар бульваре бульв бул boulevard blvd",
	"площадь":         "площадь площади пл square",
	"шоссе":           "шоссе ш highway",
	"набережная":      "набережная набережной наб embankment",
	"тупик":           "тупик туп",
	"аллея":           "аллея аллее",
	"микрорайон":      "микрорайон мкр мкрн",
	"квартал":         "квартал",
	"тракт":           "тракт",
})

var splitAbbreviations = newWordTable(map[string]string{
	"проспект":   "пр-т пр-кт",
	"проезд":     "пр-д",
	"бульвар":    "б-р",
	"район":      "р-н р-он",
	"микрорайон": "мкр-н м-н",
	"квартал":    "кв-л",
	"жд":         "ж/д ж.д ж-д",
})

// fillerWords are often left out of a name or added to it.
var fillerWords = newWordSet(`им имени маршала генерала академика адмирала космонавта композитора лейтенанта комиссара героя
	советского союза россия рф российская федерация russia город гор село деревня дер поселок пос пгт хутор тер территория
	дом house the около возле рядом номер`)

// regionWords follow or precede the name of a region in a postal address.
var regionWords = newWordSet("обл область край район округ автономный ао хмао янао югра region")

// apartmentWords precede a number that does not locate the building.
var apartmentWords = newWordSet("кв квартира подъезд под пд эт этаж оф офис пом помещение комн комната каб кабинет apt flat")

var houseWords = newWordSet("д дом вл владение двлд зд здание house")

// buildingParts maps the words between a house number and a second number to their form in a house key.
var buildingParts = newWordTable(map[string]string{
	"к":    "к кор корп корпус building bldg",
	"с":    "с стр строен строение",
	"соор": "соор сооружение",
})

var letterWords = newWordSet("лит литер литера")

var ordinalEndings = newWordSet("я ая ья й ый ой ий ей е ое ье го ого х ых ти ми th nd rd")

// ordinalNumbers maps "первая" to "1".
var ordinalNumbers = func() wordTable {
	stems := strings.Fields(`перв втор трет четверт пят шест седьм восьм девят десят одиннадцат двенадцат тринадцат
		четырнадцат пятнадцат шестнадцат семнадцат восемнадцат девятнадцат двадцат`)
	spellingsByNumber := map[string]string{}
	for index, stem := range stems {
		for ending := range strings.FieldsSeq("ая ья ый ой ий ьей ое ье ого ьего") {
			spellingsByNumber[strconv.Itoa(index+1)] += stem + ending + " "
		}
	}
	return newWordTable(spellingsByNumber)
}()

// categoryKeywords are the words that find a place by Entry.Category, whatever its name.
var categoryKeywords = map[string]string{
	"station":          "вокзал жд железнодорожный станция railway train station",
	categoryHalt:       "жд станция платформа",
	"bus_station":      "автовокзал автостанция автобусный bus station",
	"aerodrome":        "аэропорт аэродром airport",
	"bus_stop":         "остановка",
	"tram_stop":        "остановка",
	"ferry_terminal":   "причал пристань переправа ferry",
	"pharmacy":         "аптека pharmacy",
	"hospital":         "больница hospital",
	"clinic":           "поликлиника клиника clinic",
	"dentist":          "стоматология dentist",
	"school":           "школа school",
	"kindergarten":     "детский сад садик детсад kindergarten",
	"university":       "университет институт вуз university",
	"hotel":            "гостиница отель hotel",
	"cafe":             "кафе cafe",
	"fast_food":        "кафе cafe",
	"restaurant":       "ресторан restaurant",
	"bar":              "бар",
	"mall":             "тц трц трк торговый центр mall",
	"supermarket":      "магазин супермаркет продукты supermarket",
	"convenience":      "магазин продукты",
	"marketplace":      "рынок market",
	"bank":             "банк",
	"post_office":      "почта post",
	"fuel":             "азс заправка",
	"cinema":           "кино кинотеатр cinema",
	"theatre":          "театр theatre",
	"museum":           "музей museum",
	"stadium":          "стадион stadium",
	"park":             "парк",
	"police":           "полиция police",
	"place_of_worship": "храм церковь church",
}
